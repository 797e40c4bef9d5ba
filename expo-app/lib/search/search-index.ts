import type { Coordinates, Gazetteer, StateCode } from '@southerly/core'
import MiniSearch from 'minisearch'
import { expandAbbreviation, listSpellings, splitWords } from './split-words'

export interface SearchEntry extends Coordinates {
  /** The index in `SearchIndex.entries`. Among equally good matches, the lower id ranks first. */
  id: number
  kind: 'locality' | 'region' | 'monitor'
  name: string
  state: StateCode
  regionName: string | null
  /** The name's words in full, without spaces. */
  joinedName: string
}

export interface SearchIndex {
  /** Localities by descending population, then regions, then monitors. */
  entries: SearchEntry[]
  miniSearch: MiniSearch<SearchEntry>
}

/** The number of entries indexed between two turns of the event loop. */
const INDEX_CHUNK_SIZE = 500

function listEntries({ places, regions, monitors }: Gazetteer): SearchEntry[] {
  const regionNames = new Map<string | null, string>(regions.map(({ id, name }) => [id, name]))
  const localities = [...places].sort((first, second) => second.population - first.population)
  const items = [
    ...localities.map((item) => ({ item, kind: 'locality', regionId: item.regionId }) as const),
    ...regions.map((item) => ({ item, kind: 'region', regionId: null }) as const),
    ...monitors.map((item) => ({ item, kind: 'monitor', regionId: item.regionId }) as const),
  ]
  return items.map(({ item: { name, state, lat, lon }, kind, regionId }, id) => ({
    id,
    kind,
    name,
    state,
    lat,
    lon,
    regionName: regionNames.get(regionId) ?? null,
    joinedName: splitWords(name).map(expandAbbreviation).join(''),
  }))
}

/** Returns each spelling of each word, and the whole name without spaces in its full and short forms. */
function listIndexTerms(name: string): string[] {
  const spellings = splitWords(name).map(listSpellings)
  const fullName = spellings.map(([fullWord]) => fullWord).join('')
  const shortName = spellings.map(([fullWord, abbreviation]) => abbreviation ?? fullWord).join('')
  return [...new Set([...spellings.flat(), fullName, shortName])]
}

async function buildSearchIndex(gazetteer: Gazetteer): Promise<SearchIndex> {
  const entries = listEntries(gazetteer)
  const miniSearch = new MiniSearch<SearchEntry>({
    fields: ['name'],
    tokenize: listIndexTerms,
    searchOptions: { tokenize: splitWords },
  })
  await miniSearch.addAllAsync(entries, { chunkSize: INDEX_CHUNK_SIZE })
  return { entries, miniSearch }
}

const indexesByGazetteer = new WeakMap<Gazetteer, Promise<SearchIndex>>()

/** Builds the index once per `gazetteer`, in chunks, so that typing is not blocked meanwhile. */
export function loadSearchIndex(gazetteer: Gazetteer): Promise<SearchIndex> {
  const index = indexesByGazetteer.get(gazetteer) ?? buildSearchIndex(gazetteer)
  indexesByGazetteer.set(gazetteer, index)
  return index
}
