import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { Icon, IconButton, ListRow, Row, Touchable } from '../../../components/ui';
import { StandingPosition } from '../../../components/vehicle/StandingPosition';
import { createThemedStyles, radii, sizes, spacing } from '../../../design-system';
import { describeShot, describeShotStatus } from '../../../domain/captureLabels';
import {
  findReplacedPhoto,
  getShotPhotos,
  getShotStatus,
  isSameShot,
  type Shot,
} from '../../../domain/captureShots';
import { joinLabels } from '../../../domain/format';
import type { Capture } from '../useCaptureScreen';
import { STATUS_ICONS } from './statusIcons';
import { getUndoControl } from './undoControl';

const THUMBNAIL_WIDTH = 64;

export function ChecklistRow({ capture, shot }: { capture: Capture; shot: Shot }) {
  const styles = useStyles();
  const { isTextLarge } = useDisplayLayout();
  const { scope } = capture;
  const title = describeShot(scope, shot);
  const photo = getShotPhotos(scope, shot).at(-1);
  const replacedPhoto = findReplacedPhoto(scope, shot);
  const issue = photo && capture.quality.issuesByPhotoId[photo.id];
  const isCurrent = isSameShot(shot, capture.shot);
  const subtitle = joinLabels(describeShotStatus(scope, shot), issue && `Looks ${issue}`);
  const statusIcon = STATUS_ICONS[getShotStatus(scope, shot)];

  const thumbnail = photo ? (
    <PhotoImage photo={photo} size="thumbnail" label={title} style={styles.thumbnail} />
  ) : (
    <View style={[styles.thumbnail, styles.diagram]}>
      <StandingPosition slotKey={shot.slotKey} size={sizes.iconDisc} />
    </View>
  );

  function jumpToShot() {
    capture.selectShot(shot);
    capture.closeSheet();
  }

  return (
    <Row gap="xs">
      <Touchable
        aria-label={joinLabels(title, subtitle, photo?.source === 'imported' && 'Imported')}
        onPress={jumpToShot}
        style={[styles.row, isCurrent && styles.currentRow]}
      >
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={isTextLarge ? undefined : thumbnail}
          trailing={
            issue ? (
              <Icon name="alert-circle" size="large" color="warning" />
            ) : (
              <Icon {...statusIcon} size="large" />
            )
          }
        />
      </Touchable>
      {replacedPhoto && (
        <IconButton
          {...getUndoControl(title, photo, replacedPhoto)}
          variant="soft"
          onPress={() => capture.undoReplacement(replacedPhoto)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, padding: spacing.xs, paddingRight: spacing.sm, borderRadius: radii.control },
  currentRow: { backgroundColor: colors.softFill },
  thumbnail: { width: THUMBNAIL_WIDTH, height: sizes.touchTarget, borderRadius: radii.thumbnail },
  diagram: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.onDarkFill },
}));
