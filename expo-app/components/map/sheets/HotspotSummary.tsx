import { formatAge, formatLocalTime, type MapHotspot } from '@southerly/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { COLORS } from '@/constants/theme'
import { WORDING } from '@/constants/wording'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { AppText } from '../../AppText'
import { Button } from '../../Button'
import { IconText } from '../../IconText'

export function HotspotSummary({ hotspot }: { hotspot: MapHotspot }): ReactNode {
  const { count, detectedAt, satellite, confidence, powerMw, timeZone } = hotspot
  const time = useTimeContext(timeZone)
  return (
    <>
      <AppText color={COLORS.muted}>{WORDING.hotspotNote}</AppText>
      <IconText icon="time-outline" color={COLORS.text}>
        {`Detected ${formatLocalTime(detectedAt, time)}, ${formatAge(detectedAt, time.now)}`}
      </IconText>
      <IconText icon="radio-outline" color={COLORS.text}>
        {`${satellite} satellite${confidence ? `, ${confidence} confidence` : ''}`}
      </IconText>
      {powerMw !== null && (
        <IconText icon="thermometer-outline" color={COLORS.text}>
          {`Radiated heat ${powerMw} MW`}
        </IconText>
      )}
      {count > 1 && (
        <IconText
          icon="layers-outline"
          color={COLORS.text}
        >{`The latest of ${count} detections here`}</IconText>
      )}
      <Button
        label="View data sources"
        variant="secondary"
        onPress={() => router.navigate('/settings/sources', { withAnchor: true })}
      />
    </>
  )
}
