import { Row } from '../../../components/ui';
import { StandingPosition } from '../../../components/vehicle/StandingPosition';
import { createThemedStyles, radii, spacing } from '../../../design-system';
import { describeShotInstruction } from '../../../domain/captureLabels';
import type { Capture } from '../useCaptureScreen';
import { CameraText } from './CameraText';

const DIAGRAM_SIZE = 52;

interface InstructionProps {
  capture: Capture;
  /** Over the live picture the card is translucent. */
  isOverlay?: boolean;
}

/** What to photograph and where to stand. */
export function Instruction({ capture: { scope, shot }, isOverlay }: InstructionProps) {
  const styles = useStyles();
  return (
    <Row gap="md" style={[styles.card, isOverlay && styles.overlay]}>
      <StandingPosition slotKey={shot.slotKey} size={DIAGRAM_SIZE} />
      <CameraText variant="secondaryStrong">{describeShotInstruction(scope, shot)}</CameraText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  overlay: { backgroundColor: colors.photoScrim },
}));
