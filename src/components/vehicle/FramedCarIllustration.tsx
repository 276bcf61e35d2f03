import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { illustrationColors, useTheme } from '../../design-system';
import type { PartRole } from './drawings/drawing';
import { FRONT_CORNER, FRONT_CORNER_REFLECTIONS } from './drawings/frontCorner';

const VIEW_BOX = '-110 0 1420 880';
const ASPECT_RATIO = 1420 / 880;
const VIEWFINDER =
  'M-90,170 L-90,80 Q-90,20 -30,20 L60,20 M1140,20 L1230,20 Q1290,20 1290,80 L1290,170 M1290,710 L1290,800 Q1290,860 1230,860 L1140,860 M60,860 L-30,860 Q-90,860 -90,800 L-90,710';

const PART_FILLS: Partial<Record<PartRole, string>> = {
  glass: illustrationColors.glass,
  tyre: illustrationColors.tyre,
  metal: illustrationColors.metal,
  plate: illustrationColors.light,
  headlight: illustrationColors.light,
  rearLight: illustrationColors.rearLight,
  seam: 'none',
};

/** Fits half a folded display, or a phone in landscape, together with a few lines of text. */
export const SMALL_ILLUSTRATION_WIDTH = 200;

/** A car in a camera's viewfinder. */
export function FramedCarIllustration({ maxWidth = 300 }: { maxWidth?: number }) {
  const { colors } = useTheme();
  const paintId = useId();
  const getFill = (role: PartRole) =>
    role === 'paint' ? `url(#${paintId})` : (PART_FILLS[role] ?? illustrationColors.trim);

  // Yoga derives the height from the width before it applies `maxWidth`.
  const maxSize = { maxWidth, maxHeight: maxWidth / ASPECT_RATIO };
  return (
    <View aria-hidden style={[styles.illustration, maxSize]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Defs>
          <LinearGradient
            id={paintId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={260}
            x2={0}
            y2={680}
          >
            <Stop offset={0} stopColor={illustrationColors.paintTop} />
            <Stop offset={1} stopColor={illustrationColors.paintBottom} />
          </LinearGradient>
        </Defs>
        <Circle cx={600} cy={440} r={390} fill={colors.gold} fillOpacity={0.16} />
        <Ellipse
          cx={610}
          cy={668}
          rx={580}
          ry={92}
          transform="rotate(-4 610 668)"
          fill={colors.black}
          fillOpacity={0.13}
        />
        <Path d={FRONT_CORNER.subject} fill={illustrationColors.trim} />
        <G fillRule="evenodd" stroke={illustrationColors.trim} strokeLinejoin="round">
          {Object.entries(FRONT_CORNER.parts).map(([name, { role, path }]) => (
            <Path key={name} d={path} fill={getFill(role)} strokeWidth={role === 'seam' ? 3 : 1} />
          ))}
        </G>
        <Path
          d={FRONT_CORNER_REFLECTIONS}
          fill={colors.white}
          fillOpacity={0.16}
          fillRule="evenodd"
        />
        <Path
          d={VIEWFINDER}
          fill="none"
          stroke={colors.gold}
          strokeWidth={20}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: ASPECT_RATIO, alignSelf: 'center' },
});
