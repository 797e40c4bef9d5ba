import { readFileSync, renameSync, writeFileSync } from 'node:fs'

/** Reads a clock that several processes share: real time plus the offset stored at `filePath`. */
export function readSharedClock(filePath: string) {
  return new Date(Date.now() + Number(readFileSync(filePath, 'utf8')))
}

export function writeClockOffset(filePath: string, offsetMs: number) {
  writeFileSync(`${filePath}.next`, String(offsetMs))
  renameSync(`${filePath}.next`, filePath)
}
