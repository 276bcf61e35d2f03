import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../design-system';
import { GradientFill } from './GradientFill';
import { Row } from './Stack';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Row style={styles.section}>
      <View style={styles.bar}>
        <GradientFill name="accent" />
      </View>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  bar: { width: spacing.xs, height: spacing.xl, borderRadius: radii.full, overflow: 'hidden' },
});
