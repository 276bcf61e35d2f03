import { useEffect } from 'react';

import { RentalLoader } from '../../components/rental/RentalLoader';
import { ThemeContext, themes } from '../../design-system';
import type { RentalRecord } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { NearbyPhotos } from './components/NearbyPhotos';
import { PhotoDetails } from './components/PhotoDetails';
import { DeletePhotoSheet, PhotoNoteSheet } from './components/PhotoSheets';
import { ViewerActions, ViewerTitleBar } from './components/ViewerBars';
import { ViewerLayout } from './components/ViewerLayout';
import { ZoomablePhoto } from './components/ZoomablePhoto';
import { useViewerScreen } from './useViewerScreen';

type ViewerProps = ScreenProps<'Viewer'>;

export function ViewerScreen(props: ViewerProps) {
  return (
    <ThemeContext value={themes.black}>
      <RentalLoader rentalId={props.route.params.rentalId} title="Photo">
        {(record) => <ViewerView record={record} {...props} />}
      </RentalLoader>
    </ThemeContext>
  );
}

function ViewerView({ record, ...props }: ViewerProps & { record: RentalRecord }) {
  const { photo, photos, index, photoCount, moveBy, openSheet, setOpenSheet } = useViewerScreen(
    record,
    props,
  );
  const { navigation } = props;
  useEffect(() => {
    if (photoCount === 0) {
      navigation.goBack();
    }
  }, [navigation, photoCount]);
  if (!photo) {
    return null;
  }

  const sheetProps = { record, photo, onClose: () => setOpenSheet(null) };
  return (
    <>
      <ViewerLayout
        titleBar={
          <ViewerTitleBar
            record={record}
            photo={photo}
            position={`${index + 1} of ${photoCount}`}
            onDelete={() => setOpenSheet('delete')}
          />
        }
        photo={<ZoomablePhoto key={photo.id} record={record} photo={photo} onSwipe={moveBy} />}
        details={
          <>
            <PhotoDetails photo={photo} />
            <NearbyPhotos record={record} photos={photos} index={index} onMove={moveBy} />
          </>
        }
        actions={
          <ViewerActions
            hasNote={photo.note !== null}
            hasPrevious={index > 0}
            hasNext={index < photoCount - 1}
            onMove={moveBy}
            onEditNote={() => setOpenSheet('note')}
          />
        }
      />
      {openSheet === 'note' && <PhotoNoteSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeletePhotoSheet {...sheetProps} />}
    </>
  );
}
