import type { ActiveMonitor } from '@southerly/core'
import { JsonBody } from './json-body'

/** Returns a function that serialises `buildValue(monitors)`, again only when the monitors change. */
export function createMonitorBodyCache(
  buildValue: (monitors: ActiveMonitor[]) => unknown = (monitors) => monitors,
): (monitors: ActiveMonitor[]) => JsonBody {
  let cached: { monitors: ActiveMonitor[]; body: JsonBody } | undefined

  return (monitors) => {
    if (!cached || !hasSameItems(cached.monitors, monitors)) {
      cached = { monitors, body: new JsonBody(buildValue(monitors)) }
    }
    return cached.body
  }
}

function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index])
}
