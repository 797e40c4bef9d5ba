import type { Coordinates, StateCode } from '@southerly/core'

export interface SampleMonitor extends Coordinates {
  /** The station's identifier in its network's wire format. */
  key: string
  /** The name that the app shows. It is unique, because scenarios script readings by name. */
  name: string
  state: StateCode
  isIndicative: boolean
}

type MonitorRow = [key: string, name: string, lat: number, lon: number, grade?: 'indicative']

/** A made-up network. It uses real localities, but is not a list of the agencies' stations. */
const MONITOR_ROWS: Record<StateCode, MonitorRow[]> = {
  NSW: [
    ['39', 'Rozelle', -33.864, 151.164],
    ['33', 'Randwick', -33.932, 151.243],
    ['919', 'Parramatta North', -33.8, 150.998],
    ['107', 'Liverpool', -33.931, 150.907],
    ['573', 'Richmond', -33.618, 150.746],
    ['1750', 'Penrith', -33.733, 150.702],
    ['780', 'Katoomba', -33.71, 150.299],
    ['795', 'Bathurst', -33.403, 149.573],
    ['300', 'Newcastle', -32.932, 151.758],
    ['259', 'Wyong', -33.279, 151.432],
    ['500', 'Wollongong', -34.419, 150.886],
    ['340', 'Tamworth', -31.11, 150.914],
    ['450', 'Coffs Harbour', -30.298, 153.118],
    ['1650', 'Wagga Wagga North', -35.104, 147.36],
    ['9830', 'Dubbo', -32.22, 148.58, 'indicative'],
    ['94880', 'Broken Hill', -32.0, 141.47, 'indicative'],
    ['99806', 'Merimbula', -36.91, 149.9, 'indicative'],
  ],
  VIC: [
    ['1', 'Melbourne CBD', -37.807, 144.97],
    ['2', 'Alphington', -37.778, 145.031],
    ['3', 'Footscray', -37.803, 144.878],
    ['4', 'Box Hill', -37.829, 145.132],
    ['5', 'Dandenong', -37.986, 145.199],
    ['6', 'Geelong South', -38.174, 144.37],
    ['7', 'Traralgon', -38.194, 146.531],
    ['8', 'Bendigo', -36.778, 144.3],
    ['9', 'Ballarat', -37.529, 143.842, 'indicative'],
    ['10', 'Bairnsdale', -37.828, 147.621, 'indicative'],
    ['11', 'Wodonga', -36.124, 146.888, 'indicative'],
    ['12', 'Mildura', -34.196, 142.152, 'indicative'],
  ],
  QLD: [
    ['cbd', 'Brisbane CBD', -27.477, 153.028],
    ['woo', 'Woolloongabba', -27.498, 153.035],
    ['roc', 'Rocklea', -27.536, 152.993],
    ['spt', 'Southport', -27.96, 153.402],
    ['mtc', 'Mountain Creek', -26.692, 153.104],
    ['too', 'Toowoomba', -27.551, 151.953],
    ['sgl', 'South Gladstone', -23.863, 151.27],
    ['wmk', 'West Mackay', -21.16, 149.155],
    ['nwd', 'North Ward', -19.249, 146.807],
    ['wor', 'Woree', -16.957, 145.747],
  ],
  SA: [
    ['CBD', 'Adelaide CBD', -34.928853, 138.600943],
    ['Birkenhead', 'Birkenhead', -34.838654, 138.496351],
    ['Elizabeth', 'Elizabeth', -34.698472, 138.695751],
    ['Christies', 'Christies', -35.134927, 138.495159],
    ['Oliver St', 'Port Pirie Oliver St', -33.194818, 138.020014],
  ],
  WA: [
    ['Caversham', 'Caversham', -31.883, 115.967],
    ['Duncraig', 'Duncraig', -31.833, 115.776],
    ['Armadale Particles', 'Armadale', -32.146, 116.009],
    ['South Lake', 'South Lake', -32.111, 115.839],
    ['Quinns Rocks', 'Quinns Rocks', -31.674, 115.704],
    ['Mandurah', 'Mandurah', -32.527, 115.722],
    ['Bunbury Particles', 'Bunbury', -33.327, 115.641],
    ['Busselton Particles', 'Busselton', -33.652, 115.346],
    ['Albany Particles', 'Albany', -35.027, 117.884],
    ['Geraldton Particles', 'Geraldton', -28.779, 114.615],
    ['Kalgoorlie', 'Kalgoorlie', -30.746, 121.474],
  ],
  TAS: [
    ['HT', 'Hobart', -42.855, 147.316, 'indicative'],
    ['NN', 'New Norfolk', -42.776, 147.055, 'indicative'],
    ['HV', 'Huonville', -43.03, 147.05, 'indicative'],
    ['TI', 'Ti Tree Bend', -41.419, 147.124, 'indicative'],
    ['DT', 'Devonport', -41.184, 146.346, 'indicative'],
  ],
  NT: [
    ['1', 'Palmerston', -12.50779, 130.94853],
    ['2', 'Winnellie', -12.42432, 130.89335],
    ['3', 'Stokes Hill', -12.467, 130.85058],
    ['4', 'Katherine', -14.46533, 132.27079],
  ],
  ACT: [
    ['Civic', 'Civic', -35.285, 149.132],
    ['Florey', 'Florey', -35.221, 149.044],
    ['Monash', 'Monash', -35.418, 149.094],
  ],
}

export function listSampleMonitors(state: StateCode): SampleMonitor[] {
  return MONITOR_ROWS[state].map(([key, name, lat, lon, grade]) => ({
    key,
    name,
    state,
    lat,
    lon,
    isIndicative: grade === 'indicative',
  }))
}
