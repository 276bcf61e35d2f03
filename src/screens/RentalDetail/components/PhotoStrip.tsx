import { View } from 'react-native';

import { useMeasuredSize } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { describePhotoSubject } from '../../../domain/labels';
import type { Photo, StageKind } from '../../../domain/types';
import { useStyles } from '../styles';
import type { RentalDetail } from '../useRentalDetailScreen';

const MIN_CELL_WIDTH = 62;
const MIN_CELL_COUNT = 3;

interface PhotoStripProps {
  detail: RentalDetail;
  stageKind: StageKind;
  photos: Photo[];
}

/** As many thumbnails as fit in one row, and a count of the rest. It opens the stage's gallery. */
export function PhotoStrip({ detail: { record, navigation }, stageKind, photos }: PhotoStripProps) {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const cellCount = Math.max(MIN_CELL_COUNT, Math.floor(size.width / MIN_CELL_WIDTH));
  const shownPhotos = photos.slice(0, cellCount - 1);
  const hiddenCount = photos.length - shownPhotos.length;
  const emptyCellCount = cellCount - 1 - shownPhotos.length;

  return (
    <Touchable
      aria-label={`View ${formatCount(photos.length, `${stageKind} photo`)}`}
      onLayout={onLayout}
      onPress={() => navigation.navigate('Gallery', { rentalId: record.rental.id, stageKind })}
    >
      <Row gap="xs">
        {shownPhotos.map((photo) => (
          <PhotoImage
            key={photo.id}
            photo={photo}
            size="thumbnail"
            label={describePhotoSubject(record, photo)}
            style={styles.stripCell}
          />
        ))}
        <View style={[styles.stripCell, styles.stripCount]}>
          {hiddenCount > 0 ? (
            <Text variant="secondaryStrong" numberOfLines={1}>{`+${hiddenCount}`}</Text>
          ) : (
            <Icon name="grid-outline" />
          )}
        </View>
        {emptyCellCount > 0 && <View style={{ flex: emptyCellCount }} />}
      </Row>
    </Touchable>
  );
}
