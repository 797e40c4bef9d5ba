import { registerRootComponent } from 'expo'
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget'
import { registerBackgroundRefresh } from './device/background-refresh'
import { createDeviceServices } from './device/services'
import { Root } from './Root'
import { ConfigurationScreen } from './widgets/android/ConfigurationScreen'
import { handleWidgetTask } from './widgets/android/task-handler'

const services = createDeviceServices()

registerRootComponent(() => <Root services={services} />)
registerBackgroundRefresh(services)
registerWidgetTaskHandler((task) => handleWidgetTask(services, task))
registerWidgetConfigurationScreen((props) => <ConfigurationScreen services={services} {...props} />)
