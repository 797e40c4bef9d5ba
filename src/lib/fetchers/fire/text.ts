import { compile } from 'html-to-text'
import { collapseWhitespace } from '../decode'

/** Control characters other than tab and line feed, and unpaired surrogates. PostgreSQL refuses some. */
const UNPRINTABLE_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/gu

export const convertHtmlToText: (html: string) => string = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'tr', format: 'block' },
    { selector: 'ul', options: { itemPrefix: '- ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
})

/** Removes unprintable characters and normalises line breaks. The wording is unchanged. */
export function sanitizeText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line) => line.replace(UNPRINTABLE_PATTERN, '').trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
}

export function sanitizeLine(text: string): string {
  return collapseWhitespace(sanitizeText(text))
}

/** Returns null unless `text` is an absolute http or https URL. */
export function parseWebUrl(text: string): string | null {
  const url = URL.parse(text)
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url.href : null
}

/** Formats as "Grass Fire – Yass". A blank part is omitted. */
export function formatTitle(type: string, location: string): string {
  return [type, location].filter(Boolean).join(' – ')
}

/** Joins the distinct, non-blank paragraphs. */
export function joinParagraphs(paragraphs: string[]): string {
  return [...new Set(paragraphs)].filter(Boolean).join('\n\n')
}

/** Formats one "Label: value" line for each non-blank value. */
export function formatLabelledLines(valuesByLabel: Record<string, string>): string {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n')
}

/** Splits a headline such as "Bushfire Advice - Hall - Stay Informed" at its spaced dashes. */
export function splitHeadline(headline: string): string[] {
  return collapseWhitespace(headline).split(/ [-–] /)
}
