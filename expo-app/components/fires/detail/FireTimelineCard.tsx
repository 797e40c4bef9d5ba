import { formatLocalTime, getFireLabel, type TimeContext } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, CORNER_RADII, SPACING } from '@/constants/theme'
import type { FireReport } from '@/lib/fires/fire-report'
import { buildTimeline, isTimelineOutdated, type TimelineEntry } from '@/lib/fires/timeline'
import type { FireReportState } from '@/lib/fires/useFireReport'
import { AppText } from '../../AppText'
import { Card, CardBody, CardHeader } from '../../Card'
import { NoticeText } from '../../Notice'
import { ResourceView } from '../../ResourceView'
import { FireBadge } from '../FireBadge'

interface TimelineItemProps {
  entry: TimelineEntry
  time: TimeContext
  isNewest: boolean
  isOldest: boolean
}

function TimelineItem({ entry, time, isNewest, isOldest }: TimelineItemProps): ReactNode {
  const { title, revision } = entry
  const recordedAt = formatLocalTime(entry.recordedAt, time)
  const details = [revision?.action, revision?.status].filter(Boolean)
  const spokenParts = [title, recordedAt, revision && getFireLabel(revision), ...details]
  return (
    <View
      accessible
      role="listitem"
      accessibilityLabel={spokenParts.filter(Boolean).join('. ')}
      style={styles.item}
    >
      <View style={styles.axis}>
        <View style={[styles.dot, isNewest && styles.newestDot]} />
        {!isOldest && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isOldest && styles.spacedContent]}>
        <View style={styles.titleLine}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="detail" color={COLORS.muted}>
            {recordedAt}
          </AppText>
        </View>
        {revision && <FireBadge kind={revision.kind} warningLevel={revision.warningLevel} />}
        {details.length > 0 && (
          <AppText variant="detail" color={COLORS.muted}>
            {details.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  )
}

interface FireTimelineCardProps {
  report: FireReport
  state: FireReportState
}

/** The event's level and status changes, newest first. */
export function FireTimelineCard({ report, state }: FireTimelineCardProps): ReactNode {
  return (
    <Card>
      <CardHeader icon="time" title="Changes over time" />
      <ResourceView state={{ ...state, data: report.history?.data }} subject="History">
        {(revisions) => {
          const entries = buildTimeline(revisions, report.fire)
          return (
            <CardBody>
              {isTimelineOutdated(revisions, report.fire) && (
                <NoticeText>The latest change has not loaded yet</NoticeText>
              )}
              {entries.length > 0 && (
                <View role="list">
                  {entries.map((entry, index) => (
                    <TimelineItem
                      key={entries.length - index}
                      entry={entry}
                      time={state.time}
                      isNewest={index === 0}
                      isOldest={index === entries.length - 1}
                    />
                  ))}
                </View>
              )}
              <AppText variant="caption" color={COLORS.muted}>
                {entries.length > 0
                  ? 'Times are when Southerly recorded each change.'
                  : 'Southerly has recorded no changes to this report.'}
              </AppText>
            </CardBody>
          )
        }}
      </ResourceView>
    </Card>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  axis: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  dot: {
    width: 11,
    height: 11,
    borderRadius: CORNER_RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.outline,
  },
  newestDot: { borderColor: COLORS.text, backgroundColor: COLORS.text },
  connector: { flex: 1, width: 1, backgroundColor: COLORS.outline },
  content: { flex: 1, alignItems: 'flex-start', gap: 6 },
  spacedContent: { paddingBottom: SPACING.lg },
  titleLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
})
