import type { FireSummary } from '@southerly/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS } from '@/constants/theme'
import type { FireList } from '@/lib/fires/fire-list'
import type { NearbyFiresState } from '@/lib/fires/useNearbyFires'
import { AppText } from '../AppText'
import { Separator } from '../Card'
import { OUTSIDE_COVERAGE_STATUS, ResourceView } from '../ResourceView'
import { LinkRow } from '../RowGroup'
import { StatusMessage, type StatusMessageProps } from '../StatusMessage'
import { FireListSummary } from './FireListSummary'

interface FireListStatusProps {
  state: NearbyFiresState
  /** Describes the reports that the toggles hide. Null if they hide none. */
  hiddenNote: string | null
  onShowAll(): void
}

function describeEmptyList({ status, headline, notice }: FireSummary): StatusMessageProps {
  if (status === 'none')
    return { icon: 'flame-outline', title: headline, message: notice ?? undefined }
  const sentences = ['There may be fires that are not listed here.', notice && `${notice}.`]
  return { icon: 'alert-circle', title: headline, message: sentences.filter(Boolean).join(' ') }
}

function isEmpty(list: FireList): boolean {
  return list.fires.length === 0 && !list.hasUnlistedReports
}

/** What the Fires list shows above its rows, or instead of them. */
export function FireListStatus({ state, hiddenNote, onShowAll }: FireListStatusProps): ReactNode {
  if (state.isOutsideCoverage) return <StatusMessage {...OUTSIDE_COVERAGE_STATUS} />
  return (
    <ResourceView state={state} subject="Fire data">
      {(list) => {
        if (isEmpty(list)) {
          return (
            <View style={styles.emptyMessage}>
              <StatusMessage {...describeEmptyList(list.summary)} />
            </View>
          )
        }
        if (hiddenNote === null) return <FireListSummary list={list} />
        // "No fires reported" would misdescribe a list that the toggles have emptied.
        const isSummaryShown = list.summary.status !== 'none' || list.summary.notice !== null
        return (
          <>
            {isSummaryShown && (
              <>
                <FireListSummary list={list} />
                <Separator />
              </>
            )}
            <LinkRow
              icon="eye-off-outline"
              label={hiddenNote}
              accessibilityLabel={`${hiddenNote}. Show all`}
              trailingIcon={null}
              onPress={onShowAll}
            >
              <AppText variant="label" color={COLORS.accent}>
                Show all
              </AppText>
            </LinkRow>
          </>
        )
      }}
    </ResourceView>
  )
}

const styles = StyleSheet.create({ emptyMessage: { alignSelf: 'center', maxWidth: 280 } })
