import { STATE_LABELS, stateCodeSchema } from '@southerly/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AreaList } from '@/components/browse/AreaList'
import { BrowseScreen } from '@/components/browse/BrowseScreen'
import { useBrowseData } from '@/lib/browse/useBrowseData'

export default function BrowseStateRoute(): ReactNode {
  const { stateCode } = useLocalSearchParams()
  const state = stateCodeSchema.safeParse(stateCode).data
  const data = useBrowseData(state)
  return (
    <BrowseScreen title={state && STATE_LABELS[state]} data={data}>
      {state && <AreaList state={state} {...data} />}
    </BrowseScreen>
  )
}
