import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/Button'
import { ServiceNotice } from '@/components/ServiceNotice'
import { LocationStep } from '@/components/welcome/LocationStep'
import { WelcomePage } from '@/components/welcome/WelcomePage'
import { useGazetteer } from '@/lib/hooks/useGazetteer'
import { useSaveUserData } from '@/lib/hooks/useUserData'
import { useSearchIndex } from '@/lib/search/useSearchIndex'

export default function WelcomeRoute(): ReactNode {
  const [hasReadNotice, setHasReadNotice] = useState(false)
  const saveUserData = useSaveUserData()
  // Downloads and indexes the place names while the user reads, so that search opens ready.
  useSearchIndex(useGazetteer().data)

  async function finishFirstRun(hasLocation: boolean): Promise<void> {
    const isSaved = await saveUserData((userData) => ({ ...userData, hasAcceptedNotice: true }))
    if (!isSaved) return
    if (hasLocation) router.replace('/')
    else router.replace('/(tabs)/(default)/search', { withAnchor: true })
  }

  if (hasReadNotice) return <LocationStep onFinish={finishFirstRun} />
  return (
    <WelcomePage
      title="Southerly"
      subtitle="The air now, the next 48 hours and the fires near your places, across Australia."
    >
      <ServiceNotice />
      <Button label="I understand" onPress={() => setHasReadNotice(true)} />
    </WelcomePage>
  )
}
