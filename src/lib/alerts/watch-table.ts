import type { RadiusKm } from '@southerly/core'
import type { MatchableWatch } from '../db/alert-matching'

const FIELD_COUNT = 8

/** A list of watches packed into one typed array. A million objects would cost far more memory and cache misses. */
export class WatchTable {
  length = 0
  private values: Float64Array

  constructor(capacity: number = 0) {
    this.values = new Float64Array(capacity * FIELD_COUNT)
  }

  append(watch: MatchableWatch): void {
    const offset = this.length * FIELD_COUNT
    if (offset === this.values.length) {
      const grownValues = new Float64Array(2 * offset + FIELD_COUNT)
      grownValues.set(this.values)
      this.values = grownValues
    }
    const { values } = this
    values[offset] = watch.id
    values[offset + 1] = watch.installationId
    values[offset + 2] = watch.lat
    values[offset + 3] = watch.lon
    values[offset + 4] = watch.radiusKm
    values[offset + 5] = watch.pm25Threshold
    values[offset + 6] = Number(watch.fireMode === 'all')
    values[offset + 7] = Number(watch.includePlannedBurns)
    this.length += 1
  }

  get(index: number): MatchableWatch {
    const { values } = this
    const offset = index * FIELD_COUNT
    return {
      id: values[offset],
      installationId: values[offset + 1],
      lat: values[offset + 2],
      lon: values[offset + 3],
      radiusKm: values[offset + 4] as RadiusKm,
      pm25Threshold: values[offset + 5],
      fireMode: values[offset + 6] === 1 ? 'all' : 'warningsOnly',
      includePlannedBurns: values[offset + 7] === 1,
    }
  }

  forEach(visit: (watch: MatchableWatch, index: number) => void): void {
    for (let index = 0; index < this.length; index += 1) visit(this.get(index), index)
  }
}
