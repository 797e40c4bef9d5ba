import { registerRootComponent } from 'expo'
import { createDeviceServices } from './device/services'
import { Root } from './Root'

const services = createDeviceServices()

registerRootComponent(() => <Root services={services} />)
