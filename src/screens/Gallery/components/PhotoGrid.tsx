import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { SectionTitle, Text, Touchable } from '../../../components/ui';
import { joinLabels } from '../../../domain/format';
import { describeAddedDate, describePhotoSubject } from '../../../domain/labels';
import {
  getSetPhotos,
  getStagePhotoSets,
  isAddendum,
  isDeleted,
} from '../../../domain/rentalRecord';
import type { Photo, PhotoSet, RentalRecord, StageKind } from '../../../domain/types';
import { styles } from '../styles';

const MIN_CELL_WIDTH = 104;
const MAX_COLUMN_COUNT = 6;

/** The stage's photos. Each addendum is preceded by its set, which is shown as a title. */
function createGridItems(record: RentalRecord, stageKind: StageKind): (PhotoSet | Photo)[] {
  return getStagePhotoSets(record, stageKind).flatMap((photoSet) => {
    const photos = getSetPhotos(record, photoSet.id).filter((photo) => !isDeleted(photo));
    return isAddendum(photoSet) && photos.length > 0 ? [photoSet, ...photos] : photos;
  });
}

interface PhotoGridProps {
  record: RentalRecord;
  stageKind: StageKind;
  onOpen(photoId: string): void;
}

export function PhotoGrid({ record, stageKind, onOpen }: PhotoGridProps) {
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
      data={createGridItems(record, stageKind)}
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
            <SectionTitle title={describeAddedDate(item.createdAt, item.utcOffsetMinutes)} />
          </View>
        )
      }
    />
  );
}
