import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../design-system';
import { Text } from '../ui';

export function PlateTag({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="captionStrong" style={styles.text}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.text,
  },
  text: { letterSpacing: 1, fontWeight: '700' },
}));
