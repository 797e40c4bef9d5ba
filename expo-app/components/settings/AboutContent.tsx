import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { openWebUrl } from '@/lib/open-link'
import { LinkRow, Row, RowGroup } from '../RowGroup'
import { ScreenScrollView } from '../Screen'
import { ServiceNotice } from '../ServiceNotice'

export function AboutContent(): ReactNode {
  const { api } = useRuntime()
  return (
    <ScreenScrollView>
      <ServiceNotice />
      <RowGroup title="The data">
        <Row icon="speedometer-outline" label={WORDING.pm25Note} />
        <Row icon="bar-chart-outline" label={WORDING.forecastNote} />
        <Row icon="time-outline" label={WORDING.coverageNote} />
      </RowGroup>
      <RowGroup title="Privacy">
        <Row
          icon="server-outline"
          label="There is no account. Southerly’s server stores your watched places’ names and locations under a random identifier."
          detail="With them it keeps their alert settings, recent alerts and this phone’s push token. Reset all data deletes it all."
        />
        <LinkRow
          icon="document-text-outline"
          label="Privacy policy"
          trailingIcon="open-outline"
          onPress={() => openWebUrl(api.http.getUri({ url: '/privacy' }))}
        />
      </RowGroup>
    </ScreenScrollView>
  )
}
