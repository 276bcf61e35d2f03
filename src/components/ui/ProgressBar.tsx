import { View } from 'react-native';

import { createThemedStyles, radii, sizes } from '../../design-system';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  isComplete?: boolean;
}

export function ProgressBar({ label, fraction, isComplete }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, isComplete && styles.complete, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: sizes.progressBar, borderRadius: radii.full, backgroundColor: colors.track },
  bar: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
  complete: { backgroundColor: colors.successBar },
}));
