import type { Gazetteer } from '@southerly/core'
import { useEffect, useState } from 'react'
import { loadSearchIndex, type SearchIndex } from './search-index'

/** Returns undefined until the first index is ready. A newer `gazetteer` replaces it once indexed. */
export function useSearchIndex(gazetteer: Gazetteer | undefined): SearchIndex | undefined {
  const [index, setIndex] = useState<SearchIndex>()
  useEffect(() => {
    if (gazetteer) void loadSearchIndex(gazetteer).then(setIndex)
  }, [gazetteer])
  return index
}
