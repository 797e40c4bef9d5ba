import type { ReactNode } from 'react'
import { useServices } from '@/lib/contexts/ServicesContext'
import { showToast } from '@/lib/toast'
import { IconButton } from './IconButton'

/** Opens the system share sheet. `getText` runs on each press, so the text is dated at that time. */
export function ShareButton({ getText }: { getText(): string }): ReactNode {
  const { shareText } = useServices()

  async function openShareSheet(): Promise<void> {
    try {
      await shareText(getText())
    } catch {
      showToast('Not shared. The share sheet did not open.')
    }
  }

  return <IconButton icon="share-outline" accessibilityLabel="Share" onPress={openShareSheet} />
}
