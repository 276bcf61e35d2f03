import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { MarkOrigin } from '../../domain/damageMarks';
import { MarkSymbol } from './MarkSymbol';

const DEFAULT_SIZE = 32;

interface MarkBadgeProps {
  origin: MarkOrigin;
  number?: number;
  size?: number;
}

/** A mark as the diagram draws it. It is decorative: the text beside it names the mark. */
export function MarkBadge({ origin, number, size = DEFAULT_SIZE }: MarkBadgeProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-16 -16 32 32">
        <MarkSymbol origin={origin} number={number} x={0} y={0} radius={13.5} />
      </Svg>
    </View>
  );
}
