import { Header, Screen } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { Button, MessageView } from '../../components/ui';
import { formatCount, joinLabels } from '../../domain/format';
import { STAGE_LABELS } from '../../domain/labels';
import { getStagePhotos } from '../../domain/rentalRecord';
import type { ScreenProps } from '../../navigation/routes';
import { PhotoGrid } from './components/PhotoGrid';

export function GalleryScreen({ route, navigation }: ScreenProps<'Gallery'>) {
  const { rentalId, stageKind } = route.params;
  const title = `${STAGE_LABELS[stageKind]} photos`;
  const openChecklist = () =>
    navigation.navigate('Capture', { rentalId, stageKind, target: { kind: 'checklist' } });

  return (
    <RentalLoader rentalId={rentalId} title={title}>
      {(record) => {
        const photoCount = getStagePhotos(record, stageKind).length;
        const subtitle = joinLabels(formatCount(photoCount, 'photo'), record.rental.vehicleLabel);
        return (
          <Screen
            header={<Header title={title} subtitle={subtitle} />}
            isScrollable={photoCount === 0}
            footer={
              <Button
                label="Add more photos"
                icon="add"
                variant="secondary"
                onPress={openChecklist}
              />
            }
          >
            {photoCount === 0 ? (
              <MessageView
                icon="images-outline"
                title="No photos here"
                message="Photos that you take or import for this stage appear here."
              />
            ) : (
              <PhotoGrid
                record={record}
                stageKind={stageKind}
                onOpen={(photoId) => navigation.navigate('Viewer', { rentalId, photoId })}
              />
            )}
          </Screen>
        );
      }}
    </RentalLoader>
  );
}
