import { useMutation, useQuery } from '@tanstack/react-query'
import { PermissionStatus, getForegroundPermissionsAsync } from 'expo-location'
import { useEnableLocation } from '../hooks/useCurrentLocation'

interface LocationSetting {
  isDenied: boolean
  /** True if the permission is denied and the system will not prompt for it again. */
  isBlocked: boolean
  isLocating: boolean
  /** `onEnabled` runs only if the calling component is still mounted when the position arrives. */
  enableLocation(onEnabled?: () => void): void
}

/** The permission is read again whenever the app returns to the foreground. */
export function useLocationSetting(): LocationSetting {
  const { data: permission, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => getForegroundPermissionsAsync(),
  })
  const { mutate, isPending } = useMutation({
    mutationFn: useEnableLocation(),
    networkMode: 'always',
    onSettled: () => void refetch(),
  })
  const isDenied = permission?.status === PermissionStatus.DENIED
  return {
    isDenied,
    isBlocked: isDenied && !permission.canAskAgain,
    isLocating: isPending,
    enableLocation: (onEnabled) =>
      mutate(undefined, { onSuccess: (isEnabled) => isEnabled && onEnabled?.() }),
  }
}
