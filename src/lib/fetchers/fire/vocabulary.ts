import type { FireKind, WarningLevel } from '@southerly/core'
import { normalizeTerm } from '../decode'

export interface Classification {
  /** `otherFire` is a building, vehicle or unspecified fire with no warning. */
  kind: Exclude<FireKind, 'hotspot'> | 'otherFire' | 'ignored'
  warningLevel: WarningLevel
  /** A type or level that is not in the vocabulary, to be logged. */
  unknownTerm?: string
}

export const IGNORED: Classification = { kind: 'ignored', warningLevel: 'none' }
export const INCIDENT: Classification = { kind: 'incident', warningLevel: 'none' }
export const PLANNED_BURN: Classification = { kind: 'plannedBurn', warningLevel: 'none' }

type Hazard = 'vegetationFire' | 'otherFire' | 'burn' | 'notFire' | 'unknown'

const VEGETATION = '\\b(bush|grass|scrub|stubble|crop|heath|peat|plantation|vegetation|forest|wild)'
const OTHER_HAZARDS = [
  'flood|storm|cyclone|weather|wind|heat|tsunami|earthquake|landslide|tree|damage|power line',
  'hazmat|hazardous|chemical|leak|spill|smoke|algae|water|animal|shark|medical|ambulance',
  'mva|accident|crash|transport|rescue|search|assist|closure|planned event',
  // The categories of the Common Alerting Protocol.
  '\\b(met|geo|safety|security|health|env|infra|cbrne)\\b',
].join('|')

/** The first match wins. */
const HAZARD_PATTERNS: [RegExp, Hazard][] = [
  [/alarm|fire ban|fire danger|fire weather/, 'notFire'],
  [/burn[ -]?off|hazard reduction/, 'burn'],
  [/(planned|prescribed|permit|permitted|strategic|reduction) ?burn/, 'burn'],
  [new RegExp(`^(?=.*fire).*${VEGETATION}`), 'vegetationFire'],
  [/fire/, 'otherFire'],
  [new RegExp(OTHER_HAZARDS), 'notFire'],
  [new RegExp(VEGETATION), 'vegetationFire'],
]

const LEVEL_PATTERNS: [RegExp, WarningLevel][] = [
  [/emergency|^evacuat/, 'emergency'],
  [/watch|^warning$/, 'watchAndAct'],
  [/advice/, 'advice'],
]

const FINISHED_STATUS_PATTERN = /^(safe|completed?|finished|out|out ?\/ ?completed?)$/
const TEST_STATEMENT_PATTERN = /\b(test (only|message)|this is (only |just )?a test)\b/
const TEST_LABEL_PATTERN =
  /^(system )?test(ing)?( test)*( fire| incident| event)?$|^test (bushfire|emergency|watch and act|advice|warning|alert)\b/
const TITLE_SEPARATOR_PATTERN = /[-–—:,.!*()[\]]/

export function identifyHazard(type: string): Hazard {
  const term = normalizeTerm(type)
  return HAZARD_PATTERNS.find(([pattern]) => pattern.test(term))?.[1] ?? 'unknown'
}

/** Finds the level in any agency's spelling, such as "Watch & Act" or "bushfire-watch". */
export function parseWarningLevel(text: string): WarningLevel {
  const term = normalizeTerm(text)
  return LEVEL_PATTERNS.find(([pattern]) => pattern.test(term))?.[1] ?? 'none'
}

export function isAboveAdvice(level: WarningLevel): boolean {
  return level === 'watchAndAct' || level === 'emergency'
}

/** Classifies an item that has no warning. A blank `type` throws, since the item may be a fire. */
export function classifyIncident(type: string): Classification {
  if (type.trim() === '') throw new Error('Type is missing')
  switch (identifyHazard(type)) {
    case 'vegetationFire':
      return INCIDENT
    case 'burn':
      return PLANNED_BURN
    case 'otherFire':
      return { kind: 'otherFire', warningLevel: 'none' }
    case 'notFire':
      return IGNORED
    case 'unknown':
      return /^other\b/i.test(type) ? IGNORED : { ...IGNORED, unknownTerm: type }
  }
}

/**
 * Classifies an item that the agency published as a warning. Other hazards use the same level
 * names and are ignored, but an unknown `type` is kept above Advice.
 */
export function classifyWarning(type: string, levelText: string): Classification {
  const hazard = identifyHazard(type)
  const warningLevel = parseWarningLevel(levelText)
  if (/smoke/i.test(type)) {
    return { kind: isAboveAdvice(warningLevel) ? 'warning' : 'smokeNotice', warningLevel }
  }
  if (hazard === 'notFire') return IGNORED
  if (hazard === 'unknown' && !isAboveAdvice(warningLevel)) return classifyIncident(type)
  if (hazard === 'unknown') return { kind: 'warning', warningLevel, unknownTerm: type }
  if (levelText === '') throw new Error('Level is missing')
  if (warningLevel === 'none') return { kind: 'warning', warningLevel, unknownTerm: levelText }
  return { kind: 'warning', warningLevel }
}

export function isFinishedStatus(status: string): boolean {
  return FINISHED_STATUS_PATTERN.test(normalizeTerm(status))
}

export function containsTestStatement(text: string): boolean {
  return TEST_STATEMENT_PATTERN.test(normalizeTerm(text))
}

/** True for "TEST ONLY - Hall" or "Bushfire (test)", but not for "Test Creek Rd". */
export function isTestTitle(title: string): boolean {
  const segments = title.split(TITLE_SEPARATOR_PATTERN).map(normalizeTerm)
  return containsTestStatement(title) || segments.some((text) => TEST_LABEL_PATTERN.test(text))
}
