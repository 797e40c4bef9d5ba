import { stateCodeSchema } from '@southerly/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AreaDetail } from '@/components/browse/AreaDetail'
import { BrowseScreen } from '@/components/browse/BrowseScreen'
import { useBrowseData } from '@/lib/browse/useBrowseData'

export default function BrowseAreaRoute(): ReactNode {
  const { stateCode, areaId } = useLocalSearchParams()
  const state = stateCodeSchema.safeParse(stateCode).data
  const data = useBrowseData(state)
  const area = data.areas.find(({ id }) => id === areaId)
  return (
    <BrowseScreen title={area?.name} data={data}>
      {state && area && <AreaDetail state={state} area={area} {...data} />}
    </BrowseScreen>
  )
}
