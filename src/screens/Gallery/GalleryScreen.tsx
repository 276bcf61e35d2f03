import { useNavigation } from '@react-navigation/native';

import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { Button, IconButton, MessageView } from '../../components/ui';
import { formatCount, joinLabels } from '../../domain/format';
import { STAGE_LABELS } from '../../domain/labels';
import { getStagePhotos } from '../../domain/rentalRecord';
import type { RentalRecord, StageKind } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { PhotoGrid } from './components/PhotoGrid';
import { createGridItems, type GridItem, splitGridItems } from './gridItems';

export function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { rentalId, stageKind } = route.params;
  const title = `${STAGE_LABELS[stageKind]} photos`;
  return (
    <RentalLoader rentalId={rentalId} title={title}>
      {(record) => <GalleryView record={record} stageKind={stageKind} title={title} />}
    </RentalLoader>
  );
}

interface GalleryViewProps {
  record: RentalRecord;
  stageKind: StageKind;
  title: string;
}

function GalleryView({ record, stageKind, title }: GalleryViewProps) {
  const navigation = useNavigation();
  const { fold, isShort } = useDisplayLayout();
  const { id: rentalId, vehicleLabel } = record.rental;
  const photoCount = getStagePhotos(record, stageKind).length;
  const addAction = {
    icon: 'add',
    label: 'Add more photos',
    onPress: () =>
      navigation.navigate('Capture', { rentalId, stageKind, target: { kind: 'checklist' } }),
  } as const;
  const header = (
    <Header
      title={title}
      subtitle={joinLabels(formatCount(photoCount, 'photo'), vehicleLabel)}
      action={isShort && <IconButton {...addAction} />}
    />
  );
  const footer = !isShort && <Button variant="secondary" {...addAction} />;

  if (photoCount === 0) {
    return (
      <Screen header={header} footer={footer}>
        <MessageView
          icon="images-outline"
          title="No photos here"
          message="Photos that you take or import for this stage appear here."
        />
      </Screen>
    );
  }

  const items = createGridItems(record, stageKind);
  const [leadingItems, trailingItems] = fold ? splitGridItems(items) : [items, []];
  const renderGrid = (gridItems: GridItem[]) => (
    <PhotoGrid
      record={record}
      items={gridItems}
      onOpen={(photoId) => navigation.navigate('Viewer', { rentalId, photoId })}
    />
  );
  return (
    <Screen
      header={header}
      footer={footer}
      isScrollable={false}
      secondary={trailingItems.length > 0 && renderGrid(trailingItems)}
    >
      {renderGrid(leadingItems)}
    </Screen>
  );
}
