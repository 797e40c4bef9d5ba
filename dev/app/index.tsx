// Fast Refresh requires this import to come first.
import '@expo/metro-runtime'
import { Root } from '@southerly/app/Root'
import { registerRootComponent } from 'expo'
import './browser.css'
import { PhoneFrame } from './PhoneFrame'
import { createBrowserServices } from './services'
import { remeasureSlidersOnPress } from './slider-position'
import { WidgetPreviewPage } from './widgets/WidgetPreviewPage'

const services = createBrowserServices()
remeasureSlidersOnPress()

registerRootComponent(() =>
  location.pathname === '/dev/widgets' ? (
    <WidgetPreviewPage services={services} />
  ) : (
    <PhoneFrame>
      <Root services={services} />
    </PhoneFrame>
  ),
)
