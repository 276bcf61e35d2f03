import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../domain/format';
import { Button } from './Button';

const DEFAULT_PAGE_SIZE = 20;

interface PagedItemsProps<Item> {
  items: Item[];
  pageSize?: number;
  children(item: Item, index: number): ReactNode;
}

/** Renders `items` a page at a time, for a list inside a scroll view, which cannot be virtualised. */
export function PagedItems<Item>(props: PagedItemsProps<Item>) {
  const { items, pageSize = DEFAULT_PAGE_SIZE, children } = props;
  const [shownCount, setShownCount] = useState(pageSize);
  const nextPageSize = Math.min(pageSize, items.length - shownCount);
  return (
    <>
      {items.slice(0, shownCount).map(children)}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${formatNumber(nextPageSize)} more`}
          trailingIcon="chevron-down"
          variant="plain"
          onPress={() => setShownCount(shownCount + pageSize)}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%' },
});
