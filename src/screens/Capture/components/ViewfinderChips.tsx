import { View } from 'react-native';

import { Icon, type IconName, Row, Touchable } from '../../../components/ui';
import { createThemedStyles, radii, sizes, spacing } from '../../../design-system';
import { formatNumber } from '../../../domain/format';
import type { CameraZoom } from '../hooks/useCameraZoom';
import type { LocationStatus } from '../hooks/useLocationFix';
import { CameraText } from './CameraText';

const CLOSE_UP_ZOOM = 2;

export function StatusChip(props: { icon: IconName; label: string; isHighlighted?: boolean }) {
  const styles = useStyles();
  const color = props.isHighlighted ? 'navy' : 'onDark';
  return (
    <Row gap="xs" style={[styles.chip, props.isHighlighted && styles.highlighted]}>
      <Icon name={props.icon} size="small" color={color} />
      <CameraText variant="captionStrong" color={color}>
        {props.label}
      </CameraText>
    </Row>
  );
}

export function LocationChip({ status }: { status: LocationStatus | null }) {
  switch (status?.kind) {
    case 'located':
      return <StatusChip icon="location" label={`Within ${formatNumber(status.accuracyM)} m`} />;
    case 'searching':
      return <StatusChip icon="locate-outline" label="Finding location" />;
    case 'off':
      return <StatusChip icon="location-outline" label="Location off" />;
    default:
      return null;
  }
}

/** Shows the zoom and switches it with one tap, because a pinch takes a second hand. */
export function ZoomButton({ zoom }: { zoom: CameraZoom }) {
  const styles = useStyles();
  if (!zoom.isAvailable) {
    return null;
  }
  const label = `${formatNumber(zoom.factor)}×`;
  return (
    <Touchable
      aria-label={`Zoom ${label}`}
      onPress={() => zoom.setFactor(zoom.factor === 1 ? CLOSE_UP_ZOOM : 1)}
      style={styles.zoomTarget}
    >
      <View style={[styles.chip, styles.zoomChip]}>
        <CameraText variant="captionStrong" isCentered>
          {label}
        </CameraText>
      </View>
    </Touchable>
  );
}

/** A small action on the live picture. */
export function PillButton(props: {
  icon: IconName;
  label: string;
  caption?: string;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={props.label} onPress={() => props.onPress()} style={styles.pill}>
      <Icon name={props.icon} color="onDark" />
      <CameraText variant="secondaryStrong">{props.caption ?? props.label}</CameraText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.photoScrim,
  },
  highlighted: { backgroundColor: colors.onDarkAccent },
  zoomTarget: { minHeight: sizes.touchTarget, paddingTop: spacing.sm },
  zoomChip: { minWidth: sizes.touchTarget },
  pill: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.photoScrim,
  },
}));
