import type { Locator, Page } from '@playwright/test'

const DRAG_STEP_COUNT = 12

interface Position {
  x: number
  y: number
}

/** Its grid lines distinguish the plot from the legend's swatches. */
export function getPlot(chart: Locator) {
  return chart.locator('svg:has(line ~ line)')
}

export function getBars(chart: Locator) {
  return getPlot(chart).locator('rect[rx]')
}

/** Scrolls `chart` into view and returns the page position of the middle of one hour. */
export async function findHourPosition(chart: Locator, hourIndex: number, hourCount: number) {
  const plot = getPlot(chart)
  await plot.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await plot.boundingBox()
  return { x: x + (width * (hourIndex + 0.5)) / hourCount, y: y + height / 2 }
}

export async function tapHour(chart: Locator, hourIndex: number, hourCount: number) {
  const { x, y } = await findHourPosition(chart, hourIndex, hourCount)
  await chart.page().touchscreen.tap(x, y)
}

/** Playwright's touchscreen can only tap, so this sends the touch events through the DevTools protocol. */
export async function dragFinger(page: Page, from: Position, to: Position) {
  const session = await page.context().newCDPSession(page)
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] })
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / DRAG_STEP_COUNT
    const y = from.y + ((to.y - from.y) * step) / DRAG_STEP_COUNT
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
