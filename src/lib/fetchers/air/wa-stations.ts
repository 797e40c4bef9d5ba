import type { Station } from './collector'

/** The page has no coordinates. These are locality centres from GeoNames (CC BY 4.0), not the instruments. */
export const WA_STATIONS: Station[] = [
  { name: 'Albany', lat: -35.027, lon: 117.884 },
  { name: 'Armadale', lat: -32.146, lon: 116.009 },
  { name: 'Bunbury', lat: -33.327, lon: 115.641 },
  { name: 'Busselton', lat: -33.652, lon: 115.346 },
  { name: 'Caversham', lat: -31.883, lon: 115.967 },
  { name: 'Collie', lat: -33.362, lon: 116.156 },
  { name: 'Duncraig', lat: -31.833, lon: 115.776 },
  { name: 'Geraldton', lat: -28.779, lon: 114.615 },
  { name: 'Kalgoorlie', lat: -30.746, lon: 121.474 },
  { name: 'Mandurah', lat: -32.527, lon: 115.722 },
  { name: 'Northam', lat: -31.649, lon: 116.674 },
  { name: 'Quinns Rocks', lat: -31.674, lon: 115.704 },
  { name: 'Rockingham', lat: -32.277, lon: 115.73 },
  { name: 'South Lake', lat: -32.111, lon: 115.839 },
  { name: 'Swanbourne', lat: -31.969, lon: 115.767 },
].map((station) => ({ ...station, key: station.name.toLowerCase() }))
