import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { matchesSearch } from '../../domain/rentalSearch';
import type { RentalSummary } from '../../domain/types';
import { useListRentalsQuery } from '../../redux/endpoints/rentals';
import { FIRST_PAGE_SIZE } from '../../services/rentals/listRentals';

const MIN_RENTALS_FOR_SEARCH = 4;

/** A section's title or a rental. */
export type HomeListItem = string | RentalSummary;

function createSection(title: string, summaries: RentalSummary[]): HomeListItem[] {
  return summaries.length > 0 ? [title, ...summaries] : [];
}

function createSections(summaries: RentalSummary[], searchText: string) {
  const matches = searchText
    ? summaries.filter(({ rental }) => matchesSearch(rental, searchText))
    : summaries;
  const isReturned = ({ stages }: RentalSummary) => stages.return.status === 'finished';
  return {
    currentItems: createSection(
      'On the road',
      matches.filter((summary) => !isReturned(summary)),
    ),
    returnedItems: createSection('Returned', matches.filter(isReturned)),
  };
}

function useRentalSummaries() {
  // Unsubscribing while another screen is in front avoids reloading the list after every photo.
  const skip = !useIsFocused();
  const firstPage = useListRentalsQuery({ limit: FIRST_PAGE_SIZE }, { skip });
  // Deferred, so that the first page is drawn before the full list is read.
  const hasMore = useDeferredValue(firstPage.data?.length === FIRST_PAGE_SIZE);
  const fullList = useListRentalsQuery({}, { skip: skip || !hasMore });
  return hasMore && (fullList.data || fullList.error) ? fullList : firstPage;
}

export function useHomeScreen() {
  const query = useRentalSummaries();
  const [searchText, setSearchText] = useState('');
  const isSearchShown = (query.data?.length ?? 0) >= MIN_RENTALS_FOR_SEARCH;
  const activeSearchText = useDeferredValue(isSearchShown ? searchText.trim() : '');
  const sections = useMemo(
    () => createSections(query.data ?? [], activeSearchText),
    [query.data, activeSearchText],
  );
  return {
    query,
    ...sections,
    isSearchShown,
    isSearching: activeSearchText !== '',
    searchText,
    setSearchText,
  };
}

export type HomeState = ReturnType<typeof useHomeScreen>;
