import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system';

export const styles = StyleSheet.create({
  verdict: { alignItems: 'center', paddingVertical: spacing.xs },
  verdictText: { alignSelf: 'stretch' },
  centeredInPane: { marginVertical: 'auto' },
  failure: { alignItems: 'flex-start' },
});
