import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { SectionTitle, Text, Touchable } from '../../../components/ui';
import { joinLabels } from '../../../domain/format';
import { describeAddendumDates, describePhotoSubject } from '../../../domain/labels';
import type { Photo, RentalRecord } from '../../../domain/types';
import type { GridItem } from '../gridItems';
import { styles } from '../styles';

const MIN_CELL_WIDTH = 104;
const MAX_COLUMN_COUNT = 6;

interface PhotoGridProps {
  record: RentalRecord;
  items: GridItem[];
  onOpen(photoId: string): void;
}

export function PhotoGrid({ record, items, onOpen }: PhotoGridProps) {
  const { width, fold, fontScale } = useDisplayLayout();
  const gridWidth = fold?.posture === 'book' ? fold.start : width;
  const fittingCount = Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.max(2, Math.min(fittingCount, MAX_COLUMN_COUNT));

  const renderPhoto = (photo: Photo) => {
    const subject = describePhotoSubject(record, photo);
    return (
      <Touchable
        aria-label={joinLabels(subject, photo.source === 'imported' && 'Imported')}
        onPress={() => onOpen(photo.id)}
        style={styles.cell}
      >
        <PhotoImage photo={photo} size="thumbnail" label={subject} style={styles.thumbnail} />
        <Text variant="captionStrong" numberOfLines={2}>
          {subject}
        </Text>
      </Touchable>
    );
  };

  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      getItemType={(item) => ('sha256' in item ? 'photo' : 'title')}
      overrideItemLayout={(layout, item) => {
        layout.span = 'sha256' in item ? 1 : columnCount;
      }}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) =>
        'sha256' in item ? (
          renderPhoto(item)
        ) : (
          <View style={styles.sectionTitle}>
            <SectionTitle title={describeAddendumDates(record, item)} />
          </View>
        )
      }
    />
  );
}
