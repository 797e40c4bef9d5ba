import type { ReactNode } from 'react'
import { DetailScreen } from '@/components/Screen'
import { CategoryGuide } from '@/components/settings/CategoryGuide'

export default function CategoriesRoute(): ReactNode {
  return (
    <DetailScreen title="Units and categories">
      <CategoryGuide />
    </DetailScreen>
  )
}
