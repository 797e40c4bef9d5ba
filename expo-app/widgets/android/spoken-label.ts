import type { ConditionsContent, WidgetContent } from '../snapshot/select-content'
import type { WidgetSize } from './sizes'

function listSentences(content: ConditionsContent, size: WidgetSize): string[] {
  const { labels, air, peaks, fires } = content
  const sentences = [air.spokenLabel]
  if (size !== 'Small') sentences.push(labels.peaksTitle, ...peaks.map((peak) => peak.spokenLabel))
  if (size === 'Large') {
    const chartSentences = air.chart ? [air.chart.title, air.chart.peakLabel] : []
    sentences.push(fires.spokenLabel, ...chartSentences, labels.disclaimer)
  }
  return sentences
}

/** Android draws a widget as one image, so this label is all that a screen reader receives. */
export function buildSpokenLabel(title: string, content: WidgetContent, size: WidgetSize): string {
  const sentences =
    content.kind === 'message'
      ? [content.message.title, content.message.detail]
      : listSentences(content, size)
  return [title, ...sentences].join('. ')
}
