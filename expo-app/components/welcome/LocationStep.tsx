import { useState, type ReactNode } from 'react'
import { useEnableLocation } from '@/lib/hooks/useCurrentLocation'
import { Button } from '../Button'
import { WelcomePage } from './WelcomePage'

export function LocationStep({ onFinish }: { onFinish(hasLocation: boolean): void }): ReactNode {
  const enableLocation = useEnableLocation()
  const [isLocating, setIsLocating] = useState(false)

  async function requestLocation(): Promise<void> {
    setIsLocating(true)
    const hasLocation = await enableLocation()
    setIsLocating(false)
    onFinish(hasLocation)
  }

  return (
    <WelcomePage
      title="Your first place"
      subtitle="No account is needed. Location is optional, and is read only while the app is open."
    >
      <Button
        label="Use my location"
        icon="navigate"
        isBusy={isLocating}
        onPress={requestLocation}
      />
      <Button
        label="Choose a place"
        icon="search"
        variant="secondary"
        disabled={isLocating}
        onPress={() => onFinish(false)}
      />
    </WelcomePage>
  )
}
