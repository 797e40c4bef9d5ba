import type { Page } from '@playwright/test'

/**
 * Narrows the viewport to 320 points and doubles the size of the text on screen. A browser has no
 * `maxFontSizeMultiplier`, so this is stricter than a phone. The tab bar and icons keep their size.
 */
export async function applySmallScreenAndLargeText(page: Page) {
  await page.setViewportSize({ width: 320, height: 700 })
  await page.evaluate(() => {
    const textElements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')]
      .filter((element) => !element.ariaHidden && !element.closest('[role=tablist]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        return { element, fontSize, lineHeight }
      })
    for (const { element, fontSize, lineHeight } of textElements) {
      element.style.fontSize = `calc(2 * ${fontSize})`
      element.style.lineHeight = `calc(2 * ${lineHeight})`
    }
  })
}

/** Lists the text that extends past the left or right edge of the nearest container that clips it. */
export function listClippedText(page: Page) {
  return page.evaluate(() => {
    function isClipped(element: Element) {
      let container = element.parentElement
      while (container && getComputedStyle(container).overflowX === 'visible')
        container = container.parentElement
      if (!container || getComputedStyle(container).overflowX !== 'hidden') return false
      const text = element.getBoundingClientRect()
      const bounds = container.getBoundingClientRect()
      return text.width > 0 && (text.left < bounds.left - 1 || text.right > bounds.right + 1)
    }

    return [...document.querySelectorAll('[dir=auto]')]
      .filter((element) => !element.closest('[aria-hidden=true]') && isClipped(element))
      .map((element) => element.textContent)
  })
}
