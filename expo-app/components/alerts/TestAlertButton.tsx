import { formatLocalTime } from '@southerly/core'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import { describeTestAlertFailure, sendTestAlert } from '@/lib/alerts/test-alert'
import { useDelivery } from '@/lib/alerts/useDelivery'
import { classifyFailure } from '@/lib/api/client'
import { useTimeContext } from '@/lib/contexts/ClockContext'
import { useRuntime } from '@/lib/contexts/RuntimeContext'
import { useWatchStatus } from '@/lib/sync/useSync'
import { AppText } from '../AppText'
import { Button } from '../Button'
import { CardBody } from '../Card'

export function TestAlertButton({ placeId }: { placeId: string }): ReactNode {
  const { api, syncEngine } = useRuntime()
  const { isBlocked } = useDelivery()
  const isWatchActive = useWatchStatus(placeId).type === 'active'
  const time = useTimeContext()
  const [result, setResult] = useState<string | null>(null)

  function showResult(message: string): void {
    setResult(message)
    AccessibilityInfo.announceForAccessibility(message)
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => sendTestAlert(api.http, placeId),
    networkMode: 'always',
    onSuccess: () => {
      const destination = isBlocked ? 'only' : 'as a notification and'
      const requestedAt = formatLocalTime(api.clock.getNow(), time)
      showResult(
        `Test requested at ${requestedAt}. It appears ${destination} under the bell on Home.`,
      )
    },
    onError: (error) => {
      showResult(describeTestAlertFailure(error))
      if (classifyFailure(error) === 'notFound') void syncEngine.revalidate()
    },
  })

  const message = isWatchActive ? result : 'A test can be sent once the watch is active.'
  return (
    <CardBody>
      <Button
        label="Send a test alert"
        icon="paper-plane-outline"
        variant="secondary"
        disabled={!isWatchActive}
        isBusy={isPending}
        onPress={mutate}
      />
      {message !== null && <AppText variant="detail">{message}</AppText>}
    </CardBody>
  )
}
