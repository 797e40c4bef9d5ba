import { describeOutage, formatLocalTime, type TimeContext } from '@southerly/core'
import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import type { FireReport } from '@/lib/fires/fire-report'
import { describeHeldEvent } from '@/lib/fires/fire-text'
import { NoticeCard } from '../../Notice'

interface Notice {
  label: string
  detail: string
}

function listNotices({ fire, unavailableSource }: FireReport, time: TimeContext): Notice[] {
  if (fire.retiredAt !== null) {
    const removedAt = formatLocalTime(fire.missingSince ?? fire.retiredAt, time)
    const detail = `It left the ${fire.agency} feed at ${removedAt}. This is its last report.`
    return [{ label: WORDING.noLongerListed, detail }]
  }
  const subject = unavailableSource?.kind === 'burns' ? 'planned burn' : 'fire'
  const labels = [
    unavailableSource && describeOutage([unavailableSource], subject, time),
    fire.missingSince && describeHeldEvent(fire.missingSince, time),
  ]
  return labels
    .filter((label) => label !== null)
    .map((label) => ({ label, detail: 'This is the last known report. It may have changed.' }))
}

/** Says why the report may not be current. Renders nothing for a current report. */
export function FireNotices({
  report,
  time,
}: {
  report: FireReport
  time: TimeContext
}): ReactNode {
  return listNotices(report, time).map((notice) => <NoticeCard key={notice.label} {...notice} />)
}
