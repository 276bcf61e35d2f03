import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { MessageView, SectionTitle } from '../../../components/ui';
import { useStyles } from '../styles';
import type { HomeListItem } from '../useHomeScreen';
import { RentalCard } from './RentalCard';

const MIN_COLUMN_WIDTH = 340;

interface RentalListProps {
  items: HomeListItem[];
  onOpen(rentalId: string): void;
}

export function RentalList({ items, onOpen }: RentalListProps) {
  const styles = useStyles();
  const { width, fold, fontScale } = useDisplayLayout();
  const listWidth = fold?.posture === 'book' ? fold.start : width;
  const columnCount = Math.max(1, Math.floor(listWidth / (MIN_COLUMN_WIDTH * fontScale)));

  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.rental.id)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? columnCount : 1;
      }}
      // A new rental is added at the top and should be seen there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
      ListEmptyComponent={
        <MessageView
          icon="search"
          title="No rentals match"
          message="Try part of the car’s name, its plate, the company or the agreement number."
        />
      }
      renderItem={({ item }) => (
        <View style={styles.listCell}>
          {typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <RentalCard summary={item} onPress={() => onOpen(item.rental.id)} />
          )}
        </View>
      )}
    />
  );
}
