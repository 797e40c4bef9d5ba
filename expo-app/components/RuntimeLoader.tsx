import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'
import { RuntimeContext } from '@/lib/contexts/RuntimeContext'
import { useServices } from '@/lib/contexts/ServicesContext'
import { loadRuntime, type Runtime } from '@/lib/runtime'
import { NewerFormatError } from '@/lib/storage/document-store'
import { FatalErrorScreen } from './FatalErrorScreen'

/** Renders `children` once the stored state has loaded. */
export function RuntimeLoader({
  onSettled,
  children,
}: PropsWithChildren<{ onSettled?(): void }>): ReactNode {
  const services = useServices()
  const [runtime, setRuntime] = useState<Runtime | null>(null)
  const [error, setError] = useState<unknown>(null)

  // Clearing `error` runs the effect again.
  useEffect(() => {
    if (error === null) void loadRuntime(services).then(setRuntime, setError).finally(onSettled)
  }, [services, error, onSettled])

  if (error !== null) {
    const message =
      error instanceof NewerFormatError
        ? 'Your places were saved by a newer version of Southerly. Update the app to open them.'
        : 'Your places could not be read from the phone’s storage. They have not been changed.'
    return <FatalErrorScreen message={message} onRetry={() => setError(null)} />
  }
  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>
}
