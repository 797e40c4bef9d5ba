import { memo, useDeferredValue, useState, type ReactNode } from 'react'
import { useGazetteer } from '@/lib/hooks/useGazetteer'
import type { NamedLocation } from '@/lib/places/describe-location'
import { parseQuery } from '@/lib/search/parse-query'
import { searchNames } from '@/lib/search/search-names'
import { useSearchIndex } from '@/lib/search/useSearchIndex'
import { KeyboardInsetView } from '../KeyboardInsetView'
import { ResourceView } from '../ResourceView'
import { RowGroup } from '../RowGroup'
import { ScreenScrollView } from '../Screen'
import { StatusMessage } from '../StatusMessage'
import { CapitalCities } from './CapitalCities'
import { SearchField } from './SearchField'
import { CoordinateResultList, DropPinRow, NameResultList } from './SearchResults'

interface PlaceSearchProps {
  onSelect(location: NamedLocation): void
  onDropPin(): void
  /** More ways to choose a location, as rows that show while the query is empty. */
  children?: ReactNode
}

const SearchContent = memo(function SearchContent({
  text,
  onSelect,
  onDropPin,
  children,
}: PlaceSearchProps & { text: string }): ReactNode {
  const gazetteer = useGazetteer()
  const index = useSearchIndex(gazetteer.data)
  const query = parseQuery(text)

  switch (query.type) {
    case 'empty':
      return (
        <>
          <RowGroup>
            {children}
            <DropPinRow onPress={onDropPin} />
          </RowGroup>
          <ResourceView state={gazetteer} subject="Place names">
            {({ places }) => <CapitalCities localities={places} onSelect={onSelect} />}
          </ResourceView>
        </>
      )
    case 'name':
      return (
        <ResourceView
          state={{ ...gazetteer, data: index, failure: gazetteer.data ? null : gazetteer.failure }}
          subject="Place names"
        >
          {(searchIndex) => (
            <NameResultList
              results={searchNames(searchIndex, query.interpretations)}
              onSelect={onSelect}
              onDropPin={onDropPin}
            />
          )}
        </ResourceView>
      )
    case 'coordinates':
      return (
        <CoordinateResultList
          points={query.points}
          localities={gazetteer.data?.places ?? []}
          onSelect={onSelect}
        />
      )
    case 'invalidCoordinates':
      return (
        <StatusMessage
          icon="locate-outline"
          title="Type a latitude and a longitude"
          message="For example -33.71, 150.31. Latitude goes up to 90, longitude up to 180, and minutes and seconds up to 59."
        />
      )
    case 'postcode':
      return (
        <StatusMessage
          icon="mail-outline"
          title="Postcodes are not listed"
          message="Type the name of the town or suburb."
        />
      )
  }
})

/** Searches the cached gazetteer. Results render at a lower priority than the typed text. */
export function PlaceSearch(props: PlaceSearchProps): ReactNode {
  const [text, setText] = useState('')
  const deferredText = useDeferredValue(text)
  return (
    <KeyboardInsetView>
      <SearchField value={text} onChange={setText} />
      <ScreenScrollView keyboardDismissMode="on-drag">
        <SearchContent text={deferredText} {...props} />
      </ScreenScrollView>
    </KeyboardInsetView>
  )
}
