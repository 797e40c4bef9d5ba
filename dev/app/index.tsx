// Fast Refresh requires this import to come first.
import '@expo/metro-runtime'
import { Root } from '@southerly/app/Root'
import { registerRootComponent } from 'expo'
import './browser.css'
import { PhoneFrame } from './PhoneFrame'
import { createBrowserServices } from './services'
import { remeasureSlidersOnPress } from './slider-position'

const services = createBrowserServices()
remeasureSlidersOnPress()

registerRootComponent(() => (
  <PhoneFrame>
    <Root services={services} />
  </PhoneFrame>
))
