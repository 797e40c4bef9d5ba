import { SOURCE_STATUS_LABELS, formatAge, formatCount, type Source } from '@southerly/core'
import type { ReactNode } from 'react'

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
  if (source.rejectedCount > 0) {
    const prefix = source.isIncomplete ? 'Incomplete. ' : ''
    problems.push(`${prefix}${formatCount(source.rejectedCount, 'record')} could not be read.`)
  }
  return problems
}

export function SourceRow({ source, now }: { source: Source; now: Date }): ReactNode {
  return (
    <article className="row">
      <div className="row-heading">
        <h3>{source.name}</h3>
        <span className="pill" data-status={source.status}>
          {SOURCE_STATUS_LABELS[source.status]}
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
