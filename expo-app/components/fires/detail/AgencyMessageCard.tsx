import { formatLocalTime, type FireEvent, type TimeContext } from '@southerly/core'
import type { ReactNode } from 'react'
import { COLORS } from '@/constants/theme'
import { isWebUrl, openWebUrl } from '@/lib/open-link'
import { AppText } from '../../AppText'
import { Button } from '../../Button'
import { Card, CardBody, CardHeader } from '../../Card'

/** The agency's text, unedited, and the link to its page. */
export function AgencyMessageCard({
  fire,
  time,
}: {
  fire: FireEvent
  time: TimeContext
}): ReactNode {
  const { agency, description, updatedAt, url } = fire
  return (
    <Card>
      <CardHeader icon="megaphone" title="Agency message" />
      <CardBody>
        <AppText variant="label" color={COLORS.muted}>
          {`${agency} · ${formatLocalTime(updatedAt, time)}`}
        </AppText>
        {description === null ? (
          <AppText color={COLORS.muted}>The agency’s feed has no message for this report.</AppText>
        ) : (
          <AppText selectable>{description}</AppText>
        )}
        {isWebUrl(url) && (
          <Button label="Open agency page" icon="open-outline" onPress={() => openWebUrl(url)} />
        )}
      </CardBody>
    </Card>
  )
}
