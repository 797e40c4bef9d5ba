import type { Position, StateCode } from '@southerly/core'
import type { BoundingBox } from './sphere'

// Neighbours share each border's vertices, so the outlines leave no gap between them.

// prettier-ignore
const NSW_VIC_BORDER: Position[] = [
  [141, -34.02], [141.55, -34.2], [142.05, -34.12], [142.36, -34.35], [142.5, -34.76],
  [142.78, -34.58], [143.3, -34.78], [143.38, -35.17], [143.57, -35.34], [144.12, -35.63],
  [144.75, -36.11], [144.96, -36.06], [145, -35.85], [145.55, -35.81], [146, -36], [146.4, -36.02],
  [146.6, -35.98], [146.92, -36.1], [147.4, -35.95], [147.72, -35.94], [148, -36.08],
  [148.05, -36.38], [148.21, -36.6], [148.17, -36.8], [149.98, -37.5], [152, -38.3],
]
// prettier-ignore
const NSW_QLD_BORDER: Position[] = [
  [141, -29], [143, -29], [145, -29], [147, -29], [148.96, -29], [149.55, -28.58], [150.3, -28.55],
  [150.9, -28.69], [151.28, -28.95], [151.38, -29.17], [151.75, -28.9], [152.02, -28.9],
  [152, -28.52], [152.5, -28.26], [153.1, -28.35], [153.55, -28.17], [156, -28.17],
]
// prettier-ignore
const NT_SA_BORDER: Position[] = [[129, -26], [132, -26], [135, -26], [138, -26]]
// prettier-ignore
const TAS_VIC_BORDER: Position[] = [[141, -39.2], [144, -39.2], [146.4, -39.2], [149, -39.2], [152, -39.2]]

function buildBoxOutline([west, south, east, north]: BoundingBox): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]
}

const LORD_HOWE_ISLAND = buildBoxOutline([158, -32.6, 160.2, -30.6])
const MACQUARIE_ISLAND = buildBoxOutline([158, -55.5, 160, -54])
const CHRISTMAS_ISLAND = buildBoxOutline([105, -11, 106.3, -10])
const COCOS_ISLANDS = buildBoxOutline([96.3, -12.7, 97.4, -11.4])

/** Coarse, unclosed outlines: within about 10 km of land borders, and far out to sea at coasts. */
// prettier-ignore
export const STATE_OUTLINES: Record<StateCode, Position[][]> = {
  NSW: [[...NSW_VIC_BORDER, [155, -33], ...NSW_QLD_BORDER.toReversed()], LORD_HOWE_ISLAND],
  VIC: [[...NSW_VIC_BORDER, ...TAS_VIC_BORDER.toReversed()]],
  QLD: [[...NSW_QLD_BORDER, [156, -20], [151, -14], [145, -9], [138, -9], [138, -26], [141, -26]]],
  SA: [[...NT_SA_BORDER, [141, -26], [141, -39.2], [135, -38], [129, -36]]],
  WA: [
    [[129, -9], [129, -36], [121, -37], [113, -36.5], [111, -26], [112, -20], [122, -11.5]],
    CHRISTMAS_ISLAND,
    COCOS_ISLANDS,
  ],
  TAS: [[...TAS_VIC_BORDER, [150.5, -45], [143, -45]], MACQUARIE_ISLAND],
  NT: [[...NT_SA_BORDER, [138, -9], [129, -9]]],
  ACT: [[
    [149.12, -35.12], [149.25, -35.22], [149.4, -35.32], [149.21, -35.35], [149.14, -35.43],
    [149.15, -35.59], [149.09, -35.6], [149.1, -35.81], [149.05, -35.92], [148.91, -35.85],
    [148.78, -35.68], [148.76, -35.49], [148.81, -35.31],
  ]],
}
