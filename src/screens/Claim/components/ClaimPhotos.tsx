import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '../../../components/photo/PhotoImage';
import { Card, Row, Stack, Text, Touchable } from '../../../components/ui';
import { radii } from '../../../design-system';
import { formatInstant, joinLabels } from '../../../domain/format';
import { describePhotoOrigin, describePhotoSubject, STAGE_LABELS } from '../../../domain/labels';
import { isAddendum } from '../../../domain/rentalRecord';
import type { Photo, PhotoSet, RentalRecord } from '../../../domain/types';
import type { ZoneKey } from '../../../domain/zones';

interface ClaimPhotosProps {
  record: RentalRecord;
  photos: Photo[];
  zone: ZoneKey;
}

function describeGroup(record: RentalRecord, photoSet: PhotoSet, firstPhoto: Photo): string {
  const { savedAt, utcOffsetMinutes } = firstPhoto;
  return joinLabels(
    describePhotoOrigin(record, firstPhoto),
    !isAddendum(photoSet) && formatInstant(savedAt, utcOffsetMinutes, 'date'),
  );
}

function PhotoGroup({ record, photos, zone, photoSet }: ClaimPhotosProps & { photoSet: PhotoSet }) {
  const navigation = useNavigation();
  const [firstPhoto] = photos;
  if (!firstPhoto) {
    return isAddendum(photoSet) ? null : (
      <Text variant="secondary" color="textSecondary">
        {joinLabels(STAGE_LABELS[photoSet.stageKind], 'Not captured')}
      </Text>
    );
  }
  const rentalId = record.rental.id;
  return (
    <Stack gap="sm">
      <Text variant="secondaryStrong">{describeGroup(record, photoSet, firstPhoto)}</Text>
      <Row isWrapping>
        {photos.map((photo) => {
          const label = joinLabels(
            describePhotoSubject(record, photo),
            describePhotoOrigin(record, photo),
          );
          return (
            <Touchable
              key={photo.id}
              aria-label={label}
              onPress={() => navigation.navigate('Viewer', { rentalId, photoId: photo.id, zone })}
              style={styles.cell}
            >
              <PhotoImage photo={photo} size="thumbnail" label={label} style={styles.thumbnail} />
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

export function ClaimPhotos({ photos, ...props }: ClaimPhotosProps) {
  return (
    <Card>
      {props.record.photoSets.map((photoSet) => (
        <PhotoGroup
          key={photoSet.id}
          {...props}
          photoSet={photoSet}
          photos={photos.filter(({ photoSetId }) => photoSetId === photoSet.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Four cells and their three gaps fit a row on the narrowest phone.
  cell: { width: '22.5%' },
  thumbnail: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
