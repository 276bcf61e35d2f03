import { View } from 'react-native';

import { Card, ListRow, Stack, Text } from '../../../components/ui';
import { FramedCarIllustration } from '../../../components/vehicle/FramedCarIllustration';
import { useStyles } from '../styles';

export function FirstRentalPrompt() {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.prompt}>
      <View style={styles.illustration}>
        <FramedCarIllustration />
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
  return (
    <View style={styles.steps}>
      <Card>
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
