import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/ui';
import { describeShot, describeShotStatus } from '../../../domain/captureLabels';
import { findReplacedPhoto, getOpenPhotos, getShotPhotos } from '../../../domain/captureShots';
import { describePhotoOrigin } from '../../../domain/labels';
import { isMultiPhotoSlot } from '../../../domain/slots';
import type { Photo } from '../../../domain/types';
import type { Capture } from '../useCaptureScreen';
import { PhotoTile } from './PhotoTile';
import { getUndoControl } from './undoControl';
import { PillButton } from './ViewfinderChips';

interface ViewfinderFooterProps {
  capture: Capture;
  pickupPhoto: Photo | undefined;
  isOverlayOn: boolean;
  onToggleOverlay(): void;
}

/** The latest photo and its actions on the left, and the matching pickup photo on the right. */
export function ViewfinderFooter(props: ViewfinderFooterProps) {
  const { capture, pickupPhoto, isOverlayOn } = props;
  return (
    <Row isSpread style={styles.footer}>
      <Row style={[styles.footer, styles.latestPhoto]}>
        <LatestPhoto capture={capture} />
      </Row>
      {pickupPhoto && (
        <PhotoTile
          photo={pickupPhoto}
          caption={describePhotoOrigin(capture.scope.record, pickupPhoto)}
          label={isOverlayOn ? 'Hide pickup photo' : 'Overlay pickup photo'}
          isSelected={isOverlayOn}
          onPress={props.onToggleOverlay}
        />
      )}
    </Row>
  );
}

/** The current shot's photo or, while it has none, the one taken last. */
function LatestPhoto({ capture }: { capture: Capture }) {
  const navigation = useNavigation();
  const { scope, shot } = capture;
  const shotPhoto = getShotPhotos(scope, shot).at(-1);
  const photo = shotPhoto ?? getOpenPhotos(scope).at(-1);
  if (!photo) {
    return null;
  }
  const subject = describeShot(scope, photo);
  const replacedPhoto = findReplacedPhoto(scope, photo);
  const returnVerb = isMultiPhotoSlot(photo.slotKey) ? 'Add to' : 'Retake';

  return (
    <>
      {shotPhoto ? (
        <PhotoTile
          photo={photo}
          caption={describeShotStatus(scope, shot)}
          label={`View ${subject}`}
          onPress={() =>
            navigation.navigate('Viewer', { rentalId: scope.record.rental.id, photoId: photo.id })
          }
        />
      ) : (
        <PhotoTile
          photo={photo}
          caption={isMultiPhotoSlot(photo.slotKey) ? 'Add more' : 'Retake'}
          label={`${returnVerb} ${subject}`}
          onPress={() => capture.selectShot(photo)}
        />
      )}
      {replacedPhoto && (
        <PillButton
          {...getUndoControl(subject, photo, replacedPhoto)}
          onPress={() => capture.undoReplacement(replacedPhoto)}
        />
      )}
      {shotPhoto?.slotKey === 'damage' && (
        <PillButton
          icon="create-outline"
          label={getShotPhotos(scope, shot).some(({ note }) => note) ? 'Edit note' : 'Add note'}
          onPress={() => capture.openSheet('note')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  latestPhoto: { flex: 1 },
});
