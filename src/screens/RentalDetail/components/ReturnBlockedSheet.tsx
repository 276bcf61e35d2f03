import { Button, Sheet } from '../../../components/ui';
import { getStagePhotos } from '../../../domain/rentalRecord';
import type { RentalDetail } from '../useRentalDetailScreen';

export function ReturnBlockedSheet({ detail }: { detail: RentalDetail }) {
  const hasPickupPhoto = getStagePhotos(detail.record, 'pickup').length > 0;
  const openPickupCapture = () => detail.openCapture('pickup');
  return (
    <Sheet
      title="Finish pickup first"
      message={
        hasPickupPhoto
          ? 'Return photos are matched to the pickup photos, so pickup has to be finished first. You can finish it with the photos you have.'
          : 'Return photos are matched to the pickup photos, so pickup needs at least one. Already driven off? Import a photo from when you collected the car, or take one now.'
      }
      onClose={detail.closeSheet}
      footer={
        hasPickupPhoto ? (
          <>
            <Button label="Finish pickup now" onPress={() => detail.openFinishSheet('pickup')} />
            <Button
              label="Take more pickup photos"
              variant="secondary"
              onPress={openPickupCapture}
            />
          </>
        ) : (
          <Button label="Take or import a pickup photo" icon="camera" onPress={openPickupCapture} />
        )
      }
    />
  );
}
