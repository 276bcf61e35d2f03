import { View } from 'react-native';

import { type DisplayLayout, useDisplayLayout } from '../../../components/layout';
import { Card, ListRow, Stack, Text } from '../../../components/ui';
import {
  FramedCarIllustration,
  SMALL_ILLUSTRATION_WIDTH,
} from '../../../components/vehicle/FramedCarIllustration';
import { useStyles } from '../styles';

const LARGE_ILLUSTRATION_WIDTH = 460;

function getIllustrationWidth({ isWide, isShort, fold }: DisplayLayout): number | undefined {
  if (isShort || fold?.posture === 'tabletop') {
    return SMALL_ILLUSTRATION_WIDTH;
  }
  return isWide ? LARGE_ILLUSTRATION_WIDTH : undefined;
}

export function FirstRentalPrompt() {
  const layout = useDisplayLayout();
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.prompt}>
      <View style={styles.illustration}>
        <FramedCarIllustration maxWidth={getIllustrationWidth(layout)} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        Add your first rental
      </Text>
      <Text color="textSecondary" isCentered>
        One lap now saves an argument later.
      </Text>
    </Stack>
  );
}

export function HowItWorksCard() {
  const styles = useStyles();
  const { hasTallPanes } = useDisplayLayout();
  return (
    <View style={styles.steps}>
      <Card style={hasTallPanes && styles.roomyCard}>
        <ListRow
          icon="camera-outline"
          title="Photograph it at pickup"
          subtitle="22 guided shots, one lap"
        />
        <ListRow
          icon="git-compare-outline"
          title="Match the shots at return"
          subtitle="Same views, side by side"
        />
        <ListRow
          icon="document-text-outline"
          title="Keep a report"
          subtitle="Ready if a claim ever comes"
        />
      </Card>
    </View>
  );
}
