import { View } from 'react-native';

import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { QueryState } from '../../components/ui';
import { ThemeContext, themes } from '../../design-system';
import type { ScreenProps } from '../../navigation/routes';
import { useGetRentalRecordQuery } from '../../redux/endpoints/rentals';
import { getCaptureLayout } from './captureLayout';
import { CaptureHeader } from './components/CaptureHeader';
import { CaptureSheets } from './components/CaptureSheets';
import { ControlPanel } from './components/ControlPanel';
import { Viewfinder } from './components/Viewfinder';
import { useStyles } from './styles';
import { type CaptureOptions, useCaptureScreen } from './useCaptureScreen';

export function CaptureScreen({ route }: ScreenProps<'Capture'>) {
  const { rentalId, stageKind, target } = route.params;
  const query = useGetRentalRecordQuery(rentalId);
  // A failed reload must not unmount the camera, which may hold a photo that is not saved yet.
  const error = query.data ? undefined : query.error;

  return (
    <ThemeContext value={themes.black}>
      <QueryState
        query={{ ...query, error }}
        renderFrame={(content) => <Screen header={<Header title="Camera" />}>{content}</Screen>}
      >
        {(record) => (
          <CaptureView
            record={record}
            stageKind={stageKind}
            target={target}
            reloadRecord={query.refetch}
          />
        )}
      </QueryState>
    </ThemeContext>
  );
}

/** Every layout keeps the viewfinder at one position in the tree, so the camera never remounts. */
function CaptureView(options: CaptureOptions) {
  const styles = useStyles();
  const capture = useCaptureScreen(options);
  const display = useDisplayLayout();
  const layout = getCaptureLayout(display);
  const { top, right, bottom, left } = display.insets;
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <>
      <View style={[styles.screen, padding, { flexDirection: layout.direction }]}>
        {!layout.isHeaderInPanel && <CaptureHeader capture={capture} />}
        <Viewfinder capture={capture} layout={layout} />
        <ControlPanel capture={capture} layout={layout} />
      </View>
      <CaptureSheets capture={capture} />
    </>
  );
}
