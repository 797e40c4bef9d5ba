import type { TimeContext } from '@southerly/core'
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { getDeviceTimeZone } from '../device-time-zone'
import { useOnForeground } from '../hooks/useOnForeground'
import { useRequiredContext } from './useRequiredContext'

const TICK_INTERVAL_MS = 20_000

type Clock = Omit<TimeContext, 'timeZone'>

const ClockContext = createContext<Clock | null>(null)

function readClock(): Clock {
  return { now: new Date(), deviceTimeZone: getDeviceTimeZone() }
}

/** Advances the time that screens display, so ages and staleness change without new data. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const [clock, setClock] = useState(readClock)
  useOnForeground(() => setClock(readClock()))
  useEffect(() => {
    const timer = setInterval(() => setClock(readClock()), TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
  return <ClockContext value={clock}>{children}</ClockContext>
}

/** Returns the current time for a place in `timeZone`, which defaults to the phone's. */
export function useTimeContext(timeZone?: string): TimeContext {
  const clock = useRequiredContext(ClockContext, 'ClockContext')
  return useMemo(
    () => ({ ...clock, timeZone: timeZone ?? clock.deviceTimeZone }),
    [clock, timeZone],
  )
}
