import { Text, type TextProps } from '../../../components/ui';

const MAX_FONT_SCALE = 1.35;

/**
 * Text around and over the live picture. It grows less than the system's text size, because it
 * would otherwise cover the car. Text in the sheets grows in full.
 */
export function CameraText(props: TextProps) {
  return <Text color="onDark" maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
