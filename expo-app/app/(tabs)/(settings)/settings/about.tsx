import type { ReactNode } from 'react'
import { DetailScreen } from '@/components/Screen'
import { AboutContent } from '@/components/settings/AboutContent'

export default function AboutRoute(): ReactNode {
  return (
    <DetailScreen title="About">
      <AboutContent />
    </DetailScreen>
  )
}
