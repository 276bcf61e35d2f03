import {
  type Action,
  Icon,
  IconButton,
  type IconName,
  Row,
  Touchable,
} from '../../../components/ui';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing } from '../../../design-system';
import { CameraText } from './CameraText';

export interface CaptureNoticeProps {
  tone: 'warning' | 'error';
  icon: IconName;
  message: string;
  actions?: Action[];
  onDismiss?(): void;
}

/** A message on the live picture, within thumb reach. */
export function CaptureNotice({
  tone,
  icon,
  message,
  actions = [],
  onDismiss,
}: CaptureNoticeProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row isWrapping style={[styles.notice, styles[tone]]}>
      <Row style={styles.message}>
        <Icon name={icon} color={tone} />
        <CameraText variant="secondary">{message}</CameraText>
      </Row>
      <Row style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} aria-label={label} onPress={() => onPress()} style={styles.action}>
            <CameraText variant="secondaryStrong" color="onDarkAccent">
              {label}
            </CameraText>
          </Touchable>
        ))}
        {onDismiss && (
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  warning: { backgroundColor: colors.card },
  error: { backgroundColor: colors.errorFill },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: spacing.sm },
  actions: { flexShrink: 1, gap: 0, paddingRight: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
