import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone, tones, useTheme } from '../../design-system';
import { getUserMessage, type QueryError } from '../../redux/errors';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { useAnnouncement } from '../useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room than this, in dp at the default text size, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 170;

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
};

export interface Action {
  label: string;
  onPress(): void;
}

export interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({ tone, message, icon = TONE_ICONS[tone], action }: NoticeProps) {
  const { colors } = useTheme();
  const { fontScale } = useDisplayLayout();
  const { foreground, fill } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? message : null);
  return (
    <Row isWrapping style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Row gap="md" style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} color={foreground} />
        <Text role={tone === 'error' ? 'alert' : undefined} variant="secondary" color={foreground}>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondaryStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Shows a query's or a mutation's error, and nothing while there is none. */
export function ErrorNotice({ error, action }: { error: QueryError | undefined; action?: Action }) {
  return error ? <Notice tone="error" message={getUserMessage(error)} action={action} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: {
    // Yoga ignores the `flexBasis` of a row's only flexible child, so the row would never wrap.
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
