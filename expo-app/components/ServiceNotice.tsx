import type { ReactNode } from 'react'
import { WORDING } from '@/constants/wording'
import { openEmergencyDialer } from '@/lib/open-link'
import { LinkRow, Row, RowGroup } from './RowGroup'

/** The full form of the disclaimer, for First run and About. */
export function ServiceNotice(): ReactNode {
  return (
    <RowGroup>
      <Row icon="information-circle-outline" label={WORDING.independentService} />
      <Row icon="megaphone-outline" label={WORDING.followAuthorities} />
      <LinkRow icon="call-outline" label={WORDING.emergencyLine} onPress={openEmergencyDialer} />
    </RowGroup>
  )
}
