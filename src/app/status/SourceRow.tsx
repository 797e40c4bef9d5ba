import { SOURCE_STATUS_LABELS, formatAge, formatCount, type Source } from '@southerly/core'
import type { ReactNode } from 'react'

const STATUS_LABELS = { ...SOURCE_STATUS_LABELS, incomplete: 'Incomplete' }

function describeTimes({ cadenceMinutes, lastSuccessAt, newestItemAt }: Source, now: Date): string {
  const phrases = [
    cadenceMinutes === 1 ? 'Due every minute' : `Due every ${cadenceMinutes} min`,
    lastSuccessAt === null ? 'Never received' : `Last received ${formatAge(lastSuccessAt, now)}`,
  ]
  if (newestItemAt !== null) phrases.push(`Newest item ${formatAge(newestItemAt, now)}`)
  return phrases.join(' · ')
}

function listProblems(source: Source, now: Date): string[] {
  if (source.status === 'notConfigured') {
    return ['Unavailable. This server lacks the publisher’s key or permission.']
  }
  const problems: string[] = []
  if (!source.isAvailable) {
    problems.push(
      source.currentAsOf === null
        ? 'Unavailable.'
        : `Unavailable. Last current ${formatAge(source.currentAsOf, now)}.`,
    )
  }
  if (source.lastError !== null) problems.push(`The last check failed: ${source.lastError}`)
  if (source.isIncomplete) problems.push('Some of its data is missing.')
  if (source.rejectedCount > 0) {
    problems.push(`${formatCount(source.rejectedCount, 'record')} could not be read.`)
  }
  return problems
}

export function SourceRow({ source, now }: { source: Source; now: Date }): ReactNode {
  const status = source.status === 'ok' && source.isIncomplete ? 'incomplete' : source.status
  return (
    <article className="row">
      <div className="row-heading">
        <h3>{source.name}</h3>
        <span className="pill" data-status={status}>
          {STATUS_LABELS[status]}
        </span>
      </div>
      {listProblems(source, now).map((problem) => (
        <p key={problem}>{problem}</p>
      ))}
      <p className="note">{source.coverage}</p>
      <p className="note">{describeTimes(source, now)}</p>
      <p className="note">
        <a href={source.attributionUrl}>{source.attribution}</a>
      </p>
    </article>
  )
}
