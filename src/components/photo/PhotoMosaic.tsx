import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../design-system';
import { describePhotoSubject } from '../../domain/labels';
import type { Photo, RentalRecord } from '../../domain/types';
import { Touchable } from '../ui';
import { PhotoImage } from './PhotoImage';

const CELL_PADDING = spacing.xs / 2;

interface PhotoMosaicProps {
  record: RentalRecord;
  photos: Photo[];
  columnCount: number;
  /** Without it the thumbnails are pictures only. */
  onSelect?(index: number): void;
}

/** A few square thumbnails without captions. It is not virtualised. */
export function PhotoMosaic({ record, photos, columnCount, onSelect }: PhotoMosaicProps) {
  return (
    <View style={styles.mosaic}>
      {photos.map((photo, index) => {
        const label = describePhotoSubject(record, photo);
        const image = (
          <PhotoImage photo={photo} size="thumbnail" label={label} style={styles.thumbnail} />
        );
        return (
          <View key={photo.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {onSelect ? (
              <Touchable aria-label={`Show ${label}`} onPress={() => onSelect(index)}>
                {image}
              </Touchable>
            ) : (
              image
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  thumbnail: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
