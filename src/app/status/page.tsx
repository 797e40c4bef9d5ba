import { formatAbsoluteTime, sourceKindSchema, type Source, type SourceKind } from '@southerly/core'
import type { Metadata } from 'next'
import type { ReactNode } from 'react'
import { getApiDatabase } from '@/lib/api/database'
import { listSources } from '@/lib/conditions/source-health'
import { logger } from '@/lib/logger'
import { SourceRow } from './SourceRow'

export const dynamic = 'force-dynamic'
export const metadata: Metadata = { title: 'Data sources' }

const KIND_HEADINGS: Record<SourceKind, string> = {
  air: 'Air readings',
  fires: 'Fires and warnings',
  burns: 'Planned burns',
  forecast: 'Research forecasts',
  hotspots: 'Satellite hotspots',
}

/** Returns null if the sources cannot be read. */
async function loadSources(now: Date): Promise<Source[] | null> {
  try {
    return await listSources(getApiDatabase(), now)
  } catch (error) {
    logger.error({ err: error }, 'Reading the source states failed')
    return null
  }
}

function describeSources(sources: Source[] | null): string {
  if (sources === null) return 'The server cannot read its database, so all data is unavailable.'
  const currentCount = sources.filter(
    (source) => source.status === 'ok' && !source.isIncomplete,
  ).length
  return `${currentCount} of ${sources.length} sources up to date.`
}

export default async function StatusPage(): Promise<ReactNode> {
  const now = new Date()
  const sources = await loadSources(now)
  return (
    <>
      <h1>Data sources</h1>
      <div>
        <p>{describeSources(sources)}</p>
        <p className="note">
          As of {formatAbsoluteTime(now, 'Australia/Sydney')}. Reload the page to check again.
        </p>
      </div>
      {sources &&
        sourceKindSchema.options.map((kind) => (
          <section key={kind} className="card">
            <h2>{KIND_HEADINGS[kind]}</h2>
            {sources
              .filter((source) => source.kind === kind)
              .map((source) => (
                <SourceRow key={source.id} source={source} now={now} />
              ))}
          </section>
        ))}
      <p className="note">
        Place names are from <a href="https://www.geonames.org">GeoNames</a> (CC BY 4.0). Time zone
        boundaries are derived from data ©{' '}
        <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a> (ODbL).
      </p>
    </>
  )
}
