import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  getLeadingWidth,
  HeaderSurface,
  MAX_HEADER_FONT_SCALE,
  useDisplayLayout,
} from '../../../components/layout';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../design-system';
import { describeEntitlement } from '../../../domain/entitlement';
import { joinLabels } from '../../../domain/format';
import { useGetEntitlementQuery } from '../../../redux/endpoints/purchases';
import { useStyles } from '../styles';

const MAX_INLINE_ENTRY_WIDTH = 320;

export function HomeHeader() {
  const navigation = useNavigation();
  const layout = useDisplayLayout();
  const { hasTwoPanes, isTextLarge, isShort, fold, width, insets } = layout;
  const trailingStart = fold?.posture === 'book' ? fold.start + fold.size : width / 2;
  const inlineEntryWidth = Math.min(
    MAX_INLINE_ENTRY_WIDTH,
    width - trailingStart - insets.right - sizes.touchTarget - spacing.xxxl - spacing.sm,
  );

  return (
    <HeaderSurface hasRoundedFoot>
      <Stack gap="md">
        <Row gap="md" isSpread>
          <Stack isFlexible style={{ maxWidth: getLeadingWidth(layout) }}>
            <Text
              role="heading"
              variant={isShort ? 'heading' : 'title'}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              color="onDark"
              numberOfLines={1}
            >
              Scuffproof
            </Text>
            {!isTextLarge && (
              <Text variant="secondary" color="onDarkSecondary">
                Your photos stay on this phone
              </Text>
            )}
          </Stack>
          <Row gap="md">
            {hasTwoPanes && (
              <View style={{ width: inlineEntryWidth }}>
                <PurchaseEntry />
              </View>
            )}
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </Row>
        </Row>
        {!hasTwoPanes && <PurchaseEntry />}
      </Stack>
    </HeaderSurface>
  );
}

function PurchaseEntry() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { fold } = useDisplayLayout();
  const { data: entitlement } = useGetEntitlementQuery();
  const status = entitlement && describeEntitlement(entitlement);
  return (
    <Touchable
      aria-label={joinLabels('Purchase options', status)}
      onPress={() => navigation.navigate('Purchase', {})}
      style={styles.purchaseEntry}
    >
      <Icon name={entitlement?.lifetime ? 'infinite' : 'ticket-outline'} color="onDarkAccent" />
      <Row isFlexible isSpread isWrapping style={styles.purchaseLabels}>
        <Text
          variant="secondaryStrong"
          color="onDark"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          Purchase options
        </Text>
        <Text variant="secondary" color="onDark" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {status}
        </Text>
      </Row>
      {fold?.posture !== 'book' && <Icon name="chevron-forward" size="small" color="onDark" />}
    </Touchable>
  );
}
