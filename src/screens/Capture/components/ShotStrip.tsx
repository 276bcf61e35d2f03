import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, Stack, Touchable } from '../../../components/ui';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../../design-system';
import { describeShot, describeShotStatus } from '../../../domain/captureLabels';
import { getLap, getShotSequence, isAddedDamage } from '../../../domain/captureLap';
import { getShotId, getShotStatus, isSameShot, type Shot } from '../../../domain/captureShots';
import { joinLabels } from '../../../domain/format';
import type { Capture } from '../useCaptureScreen';
import { CameraText } from './CameraText';
import { STATUS_ICONS } from './statusIcons';

const CHIP_HEIGHT = 36;
const FADE_WIDTH = spacing.lg;
/** Leaves the end of the previous chip in view. */
const CURRENT_CHIP_INSET = 64;
/** Spans a usual lap. One with hundreds of damage marks would slow every shot. */
const MAX_CHIP_DISTANCE = 25;

interface ShotStripProps {
  capture: Capture;
  hasChecklistButton: boolean;
}

/** The shots around the current one. */
export function ShotStrip({ capture, hasChecklistButton }: ShotStripProps) {
  const styles = useStyles();
  const { scope, shot: currentShot } = capture;
  const shots = isAddedDamage(scope, currentShot)
    ? [currentShot, ...getLap(scope)]
    : getShotSequence(scope, currentShot);
  const currentIndex = shots.findIndex((shot) => isSameShot(shot, currentShot));
  const nearbyShots = shots.filter(
    (_, index) => Math.abs(index - currentIndex) <= MAX_CHIP_DISTANCE,
  );

  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [currentChipX, setCurrentChipX] = useState(0);
  useEffect(() => {
    const x = Math.max(currentChipX - CURRENT_CHIP_INSET, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentChipX, isMotionReduced]);

  return (
    <View style={[styles.strip, hasChecklistButton && styles.stripWithButton]}>
      {hasChecklistButton && (
        <Touchable
          aria-label="Checklist"
          onPress={() => capture.openSheet('checklist')}
          style={styles.target}
        >
          <View style={styles.chip}>
            <Icon name="list" color="onDark" />
          </View>
        </Touchable>
      )}
      <Stack isFlexible>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {nearbyShots.map((shot) =>
            isSameShot(shot, currentShot) ? (
              // Its own key mounts it anew, so it reports its position on becoming current.
              <View
                key={`current-${getShotId(shot)}`}
                onLayout={({ nativeEvent }) => setCurrentChipX(nativeEvent.layout.x)}
              >
                <ShotChip capture={capture} shot={shot} isCurrent />
              </View>
            ) : (
              <ShotChip key={getShotId(shot)} capture={capture} shot={shot} />
            ),
          )}
        </ScrollView>
        <LeadingFade />
      </Stack>
    </View>
  );
}

/** Fades out the chip that scrolling cuts at the strip's left edge. */
function LeadingFade() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.black, 'transparent']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.fade}
    />
  );
}

function ShotChip(props: { capture: Capture; shot: Shot; isCurrent?: boolean }) {
  const styles = useStyles();
  const { capture, shot, isCurrent } = props;
  const label = describeShot(capture.scope, shot);
  const status = getShotStatus(capture.scope, shot);
  const { name, color } = STATUS_ICONS[status];
  return (
    <Touchable
      aria-label={joinLabels(
        label,
        describeShotStatus(capture.scope, shot),
        isCurrent && 'Current',
      )}
      onPress={() => capture.selectShot(shot)}
      style={styles.target}
    >
      <View style={[styles.chip, isCurrent && styles.currentChip]}>
        {status !== 'remaining' && <Icon name={name} color={isCurrent ? 'black' : color} />}
        <CameraText variant="secondaryStrong" color={isCurrent ? 'black' : 'onDark'}>
          {label}
        </CameraText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row' },
  stripWithButton: { paddingLeft: spacing.md },
  chips: { gap: spacing.sm, paddingLeft: FADE_WIDTH, paddingRight: spacing.md },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.onDarkFill,
  },
  currentChip: { backgroundColor: colors.white },
}));
