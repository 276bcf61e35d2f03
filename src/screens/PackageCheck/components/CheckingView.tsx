import { ActivityIndicator } from 'react-native';

import { MessageView } from '../../../components/ui';
import { useTheme } from '../../../design-system';

export function CheckingView() {
  const { colors } = useTheme();
  return (
    <MessageView
      icon="finger-print-outline"
      title="Checking the package…"
      message="Working out every fingerprint again. A package with many photos takes longer."
    >
      <ActivityIndicator aria-label="Checking" size="large" color={colors.accent} />
    </MessageView>
  );
}
