import type { TimeContext } from '@southerly/core'
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import type { CorrectedClock } from '../api/corrected-clock'
import { getDeviceTimeZone } from '../device-time-zone'
import { useOnForeground } from '../hooks/useOnForeground'
import { useRuntime } from './RuntimeContext'
import { useRequiredContext } from './useRequiredContext'

const TICK_INTERVAL_MS = 20_000

type Clock = Omit<TimeContext, 'timeZone'>

const ClockContext = createContext<Clock | null>(null)

function readClock(correctedClock: CorrectedClock): Clock {
  return { now: correctedClock.getNow(), deviceTimeZone: getDeviceTimeZone() }
}

/** Advances the time that screens display, so ages and staleness change without new data. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const correctedClock = useRuntime().api.clock
  const [clock, setClock] = useState(() => readClock(correctedClock))
  useOnForeground(() => setClock(readClock(correctedClock)))
  useEffect(() => {
    const updateClock = (): void => setClock(readClock(correctedClock))
    const timer = setInterval(updateClock, TICK_INTERVAL_MS)
    const unsubscribe = correctedClock.subscribe(updateClock)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [correctedClock])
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
