import { Fragment, useState } from 'react';

import {
  Button,
  Card,
  Divider,
  Icon,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import type { PackageFailure } from '../../../services/packages/types';
import { styles } from '../styles';

const INITIAL_ROW_COUNT = 10;

export function FailureList({ failures }: { failures: PackageFailure[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFailures = isExpanded ? failures : failures.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <SectionTitle title="What failed" />
      <Card>
        {visibleFailures.map((failure, index) => (
          <Fragment key={failure.path}>
            {index > 0 && <Divider />}
            <FailureRow failure={failure} />
          </Fragment>
        ))}
        {visibleFailures.length < failures.length && (
          <Button
            variant="secondary"
            label={`Show all ${formatCount(failures.length, 'file')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}

function FailureRow({ failure: { path, subject, reasons } }: { failure: PackageFailure }) {
  return (
    <Row gap="md" style={styles.failure}>
      <Icon name="close-circle" color="error" />
      <Stack isFlexible>
        <Text variant="bodyStrong" selectable>
          {subject ?? path}
        </Text>
        {subject && (
          <Text variant="secondary" color="textSecondary" selectable>
            {path}
          </Text>
        )}
        {reasons.map((reason) => (
          <Text key={reason} variant="secondary" color="error">
            {reason}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}
