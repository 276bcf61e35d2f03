import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../design-system';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type DisplayLayout, useDisplayLayout } from './useDisplayLayout';

/** Headers do not scroll, so their text grows less than the content's, as in system bars. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** The navy gradient behind the status bar and a screen's heading. */
export function HeaderSurface(props: { hasRoundedFoot?: boolean; children: ReactNode }) {
  const surfaceStyles = useSurfaceStyles();
  const { insets, isShort } = useDisplayLayout();
  return (
    <View
      style={[
        surfaceStyles.surface,
        props.hasRoundedFoot && surfaceStyles.roundedFoot,
        isShort && surfaceStyles.short,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left + spacing.lg,
          paddingRight: insets.right + spacing.lg,
        },
      ]}
    >
      <GradientFill name="header" />
      {props.children}
    </View>
  );
}

/** The width that keeps a header's title on the leading side of a vertical hinge. */
export function getLeadingWidth({ fold, insets }: DisplayLayout): number | undefined {
  return fold?.posture === 'book' ? fold.start - insets.left - 2 * spacing.lg : undefined;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function Header({ title, subtitle, action }: HeaderProps) {
  const navigation = useNavigation();
  const maxWidth = getLeadingWidth(useDisplayLayout());
  return (
    <HeaderSurface>
      <Row gap="md" isSpread>
        <Row gap="md" style={[styles.leading, { maxWidth }]}>
          <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          <Stack isFlexible>
            <Text
              role="heading"
              variant="heading"
              color="onDark"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="secondary"
                color="onDarkSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {action}
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  leading: { flex: 1 },
});

const useSurfaceStyles = createThemedStyles((colors) => ({
  surface: { paddingBottom: spacing.md, overflow: 'hidden', backgroundColor: colors.navy },
  short: { paddingBottom: spacing.sm },
  roundedFoot: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
}));
