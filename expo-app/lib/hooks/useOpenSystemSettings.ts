import { useServices } from '../contexts/ServicesContext'
import { showToast } from '../toast'

/** Returns a function that opens the app's page in the system settings, or says that it could not. */
export function useOpenSystemSettings(): () => void {
  const { openSystemSettings } = useServices()
  return () => {
    openSystemSettings().catch(() => showToast('The system settings could not be opened.'))
  }
}
