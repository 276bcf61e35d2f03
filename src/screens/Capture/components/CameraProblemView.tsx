import { ScrollView, StyleSheet } from 'react-native';

import { usePlatform } from '../../../components/PlatformContext';
import { Button, IconDisc, Stack, Text } from '../../../components/ui';
import { sizes, spacing } from '../../../design-system';
import type { Camera, CameraProblem } from '../hooks/useCamera';

const PROBLEM_TEXT: Record<CameraProblem, { title: string; cause: string }> = {
  requestable: {
    title: 'Allow the camera',
    cause: 'Scuffproof needs it to photograph the car. Photos stay on this phone.',
  },
  blocked: {
    title: 'Camera access is off',
    cause: 'Scuffproof needs it to photograph the car. Turn it on in Settings.',
  },
  absent: {
    title: 'No camera found',
    cause: 'This device has no camera, or it is restricted in Settings.',
  },
  failed: {
    title: 'The camera stopped',
    cause: 'Another app may be using it.',
  },
};

export function CameraProblemView({ camera, problem }: { camera: Camera; problem: CameraProblem }) {
  const { permissions } = usePlatform();
  const { title, cause } = PROBLEM_TEXT[problem];
  const settingsAction = { label: 'Open Settings', onPress: () => permissions.openSettings() };
  const action = {
    requestable: { label: 'Allow camera', onPress: camera.requestPermission },
    blocked: settingsAction,
    absent: settingsAction,
    failed: { label: 'Restart camera', onPress: camera.restartCamera },
  }[problem];

  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
      <IconDisc icon="camera-outline" tone="warning" />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {cause} You can still import photos.
      </Text>
      <Stack>
        <Button {...action} />
        {action !== settingsAction && <Button variant="plain" {...settingsAction} />}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { maxWidth: sizes.maxDialogWidth, paddingBottom: spacing.md },
});
