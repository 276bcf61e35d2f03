import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { SectionTitle } from '../../../components/ui';
import { useStyles } from '../styles';
import type { HomeListItem } from '../useHomeScreen';
import { RentalCard } from './RentalCard';

const MIN_COLUMN_WIDTH = 340;
const MIN_WIDTH_FOR_LARGE_COVERS = 500;

interface RentalListProps {
  items: HomeListItem[];
  emptyView: ReactNode;
}

export function RentalList({ items, emptyView }: RentalListProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fold, fontScale, hasTwoPanes } = useDisplayLayout();
  const listWidth = hasTwoPanes && fold?.posture !== 'tabletop' ? width / 2 : width;
  const columnCount = Math.max(1, Math.floor(listWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const hasLargeCovers = listWidth / columnCount >= MIN_WIDTH_FOR_LARGE_COVERS;

  if (items.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyList}
      >
        {emptyView}
      </ScrollView>
    );
  }
  return (
    <FlashList
      // FlashList keeps the row heights of its previous column count.
      key={columnCount}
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
      renderItem={({ item }) => (
        <View style={styles.listCell}>
          {typeof item === 'string' ? (
            <SectionTitle title={item} />
          ) : (
            <RentalCard
              summary={item}
              hasLargeCover={hasLargeCovers}
              onPress={() => navigation.navigate('RentalDetail', { rentalId: item.rental.id })}
            />
          )}
        </View>
      )}
    />
  );
}
