import { useCallback, useLayoutEffect, useRef } from 'react'

/** Returns a function with a fixed identity that calls the latest `callback`, for memoised children. */
export function useStableCallback<Argument>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const callbackRef = useRef(callback)
  useLayoutEffect(() => {
    callbackRef.current = callback
  })
  return useCallback((argument) => callbackRef.current(argument), [])
}
