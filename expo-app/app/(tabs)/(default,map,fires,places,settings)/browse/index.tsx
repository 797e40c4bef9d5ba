import type { ReactNode } from 'react'
import { BrowseScreen } from '@/components/browse/BrowseScreen'
import { StateList } from '@/components/browse/StateList'
import { useBrowseData } from '@/lib/browse/useBrowseData'

export default function BrowseRoute(): ReactNode {
  const data = useBrowseData()
  return (
    <BrowseScreen data={data}>
      <StateList {...data} />
    </BrowseScreen>
  )
}
