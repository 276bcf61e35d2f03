import { View } from 'react-native';

import { Icon, type IconName, Row, Touchable } from '../../../components/ui';
import { createThemedStyles, radii, sizes, spacing } from '../../../design-system';
import type { StepAction } from '../../../domain/captureLap';
import { getOpenPhotos } from '../../../domain/captureShots';
import type { Capture } from '../useCaptureScreen';
import { CameraText } from './CameraText';
import { ControlButton } from './ControlButton';

const SHUTTER_SIZE = 72;

const STEP_BUTTONS: Record<StepAction, { label: string; icon: IconName; isPrimary?: boolean }> = {
  skip: { label: 'Skip', icon: 'play-skip-forward-outline' },
  next: { label: 'Next', icon: 'arrow-forward' },
  resume: { label: 'Done', icon: 'checkmark', isPrimary: true },
  finish: { label: 'Finish', icon: 'flag', isPrimary: true },
};

/** The shutter and the controls within thumb reach of it. */
export function ShutterBar({ capture, isCompact }: { capture: Capture; isCompact: boolean }) {
  const styles = useStyles();
  const { stepAction } = capture;
  const isBlocked = capture.isBusy || capture.failedSave !== null;
  const hasNothingToFinish = stepAction === 'finish' && getOpenPhotos(capture.scope).length === 0;
  const addDamage = () => capture.openSheet('zone');

  return (
    <View style={isCompact ? styles.compactBar : styles.bar}>
      <Row style={styles.controls}>
        {isCompact && (
          <ControlButton
            icon="list"
            label="Checklist"
            caption="List"
            onPress={() => capture.openSheet('checklist')}
          />
        )}
        <ControlButton
          icon="images-outline"
          label="Import"
          isDisabled={isBlocked}
          onPress={capture.importPhoto}
        />
        <Touchable
          aria-label="Take photo"
          disabled={isBlocked || !capture.camera.isReady}
          onPress={capture.takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <ControlButton
          {...STEP_BUTTONS[stepAction]}
          isDisabled={isBlocked || hasNothingToFinish}
          onPress={capture.leaveShot}
        />
        {isCompact && (
          <ControlButton
            icon="add-circle"
            iconColor="onDarkAccent"
            label="Add damage shot"
            caption="Damage"
            onPress={addDamage}
          />
        )}
      </Row>
      {!isCompact && (
        <Touchable aria-label="Add damage shot" onPress={addDamage} style={styles.damageButton}>
          <Icon name="add-circle" color="onDarkAccent" />
          <CameraText variant="bodyStrong" color="onDarkAccent">
            Add damage shot
          </CameraText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingTop: spacing.xs },
  compactBar: { paddingVertical: spacing.sm },
  controls: { gap: 0, justifyContent: 'space-evenly' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.white,
  },
  shutterDisc: { flex: 1, borderRadius: radii.full, backgroundColor: colors.white },
  damageButton: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
