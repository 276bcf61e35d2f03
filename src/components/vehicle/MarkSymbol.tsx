import { Path, Text, type TextProps } from 'react-native-svg';

import { useDiagramColors } from '../../design-system';
import type { MarkOrigin } from '../../domain/damageMarks';
import { getMarkFontSize, getMarkPath } from '../../domain/vehicleMarks';
import type { Point } from '../../domain/vehiclePaths';

/** From the middle of a capital letter to its baseline, as a share of the font size. */
const BASELINE_OFFSET = 0.36;

type CenteredTextProps = TextProps & Point & { fontSize: number };

/** Bold SVG text whose centre is at `x`, `y`. */
export function CenteredText({ y, fill, ...props }: CenteredTextProps) {
  return (
    <Text
      // Contrast checkers read `color`, not `fill`.
      color={fill}
      fill="currentColor"
      y={y + props.fontSize * BASELINE_OFFSET}
      textAnchor="middle"
      fontWeight="700"
      {...props}
    />
  );
}

interface MarkSymbolProps extends Point {
  origin: MarkOrigin;
  radius: number;
  number?: number;
}

/** A damage mark, for use inside an `<Svg>`. */
export function MarkSymbol({ origin, radius, number, x, y }: MarkSymbolProps) {
  const { fill, border, text } = useDiagramColors().marks[origin];
  return (
    <>
      <Path
        d={getMarkPath(origin, { x, y }, radius)}
        fill={fill}
        stroke={border}
        strokeWidth={radius / 8}
        strokeLinejoin="round"
      />
      {number !== undefined && (
        <CenteredText x={x} y={y} fontSize={getMarkFontSize(number, radius)} fill={text}>
          {String(number)}
        </CenteredText>
      )}
    </>
  );
}
