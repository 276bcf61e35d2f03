import { createThemedStyles } from '../../design-system';

export const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
