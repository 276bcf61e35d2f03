import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../../design-system';
import { describeProgress } from '../../../domain/captureLabels';
import {
  type CaptureScope,
  createSlotShot,
  getShotStatus,
  type Shot,
} from '../../../domain/captureShots';
import { countGuidedShots } from '../../../domain/rentalRecord';
import { GUIDED_SLOT_KEYS } from '../../../domain/slots';

/** One segment for each guided shot. A skipped one is hollow, so colour is not the only cue. */
export function LapProgress({ scope, currentShot }: { scope: CaptureScope; currentShot: Shot }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Guided photos"
      aria-valuemin={0}
      aria-valuemax={GUIDED_SLOT_KEYS.length}
      aria-valuenow={countGuidedShots(scope.record, scope.stageKind)}
      aria-valuetext={describeProgress(scope)}
      style={styles.bar}
    >
      {GUIDED_SLOT_KEYS.map((slotKey) => (
        <View
          key={slotKey}
          style={[
            styles.segment,
            styles[getShotStatus(scope, createSlotShot(slotKey))],
            slotKey === currentShot.slotKey && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs / 2 },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.full },
  taken: { backgroundColor: colors.onDarkSuccess },
  skipped: { borderWidth: 1, borderColor: colors.onDarkAccent },
  remaining: { backgroundColor: colors.track },
  current: { flex: 2, borderWidth: 0, backgroundColor: colors.white },
}));
