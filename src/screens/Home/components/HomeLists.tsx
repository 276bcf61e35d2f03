import { useMemo } from 'react';

import { useDisplayLayout } from '../../../components/layout';
import { MessageView } from '../../../components/ui';
import type { HomeState } from '../useHomeScreen';
import { RentalList } from './RentalList';
import { SearchBar } from './SearchBar';

/** Every rental or, beside `ReturnedList`, those that are on the road. */
export function PrimaryList({ home }: { home: HomeState }) {
  const { currentItems, returnedItems } = home;
  const { hasTwoPanes } = useDisplayLayout();
  const items = useMemo(
    () => (hasTwoPanes ? currentItems : [...currentItems, ...returnedItems]),
    [hasTwoPanes, currentItems, returnedItems],
  );
  const emptyView = home.isSearching ? (
    <MessageView
      icon="search"
      title={hasTwoPanes ? 'No match on the road' : 'No rentals match'}
      message="Try part of the car’s name, its plate, the company or the agreement number."
    />
  ) : (
    <MessageView
      icon="car-outline"
      title="No car on the road"
      message="Add your next rental before you reach the desk."
    />
  );

  return (
    <>
      {home.isSearchShown && <SearchBar text={home.searchText} onChange={home.setSearchText} />}
      <RentalList items={items} emptyView={emptyView} />
    </>
  );
}

export function ReturnedList({ home }: { home: HomeState }) {
  return (
    <RentalList
      items={home.returnedItems}
      emptyView={
        <MessageView
          icon="archive-outline"
          title={home.isSearching ? 'No returned rental matches' : 'Nothing returned yet'}
          message="A rental moves here when you finish its return, ready if a claim ever comes."
        />
      }
    />
  );
}
