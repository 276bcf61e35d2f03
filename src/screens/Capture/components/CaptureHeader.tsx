import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Stack } from '../../../components/ui';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { sizes, spacing } from '../../../design-system';
import {
  describeShot,
  describeShotContext,
  describeShotInstruction,
} from '../../../domain/captureLabels';
import { isAddendumScope } from '../../../domain/captureShots';
import type { Capture } from '../useCaptureScreen';
import { CameraText } from './CameraText';
import { LapProgress } from './LapProgress';

/** A wrapped line would resize the camera frame from one shot to the next. */
const MAX_CONTEXT_FONT_SCALE = 1.2;

export function CaptureHeader({ capture }: { capture: Capture }) {
  const navigation = useNavigation();
  const { scope, shot, camera } = capture;
  const title = describeShot(scope, shot);
  const context = describeShotContext(scope, shot);
  useAnnouncement(`${title}. ${context}. ${describeShotInstruction(scope, shot)}`);

  return (
    <Stack gap="sm" style={styles.header}>
      <Row gap="xs">
        <IconButton icon="close" label="Close camera" onPress={navigation.goBack} />
        <Stack isFlexible>
          <CameraText role="heading" variant="cardTitle" numberOfLines={2} isCentered>
            {title}
          </CameraText>
          <CameraText
            variant="caption"
            color="onDarkSecondary"
            maxFontSizeMultiplier={MAX_CONTEXT_FONT_SCALE}
            isCentered
          >
            {context}
          </CameraText>
        </Stack>
        {camera.hasTorch ? (
          <IconButton
            icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={camera.isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            variant={camera.isTorchOn ? 'active' : 'onDark'}
            onPress={() => camera.setIsTorchOn(!camera.isTorchOn)}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </Row>
      {!isAddendumScope(scope) && <LapProgress scope={scope} currentShot={shot} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  spacer: { width: sizes.touchTarget },
});
