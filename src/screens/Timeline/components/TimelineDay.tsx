import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import {
  Card,
  IconDisc,
  type IconName,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../components/ui';
import type { Tone } from '../../../design-system';
import {
  formatCalendarDate,
  formatInstant,
  formatUtcOffset,
  joinLabels,
} from '../../../domain/format';
import { TIMELINE_EVENT_LABELS } from '../../../domain/labels';
import type { TimelineEvent, TimelineEventType } from '../../../domain/types';
import type { EventDay } from '../groupEventsByDay';
import { useStyles } from '../styles';

const EVENT_ICONS: Record<TimelineEventType, { icon: IconName; tone: Tone }> = {
  pickupStarted: { icon: 'camera-outline', tone: 'neutral' },
  pickupFinished: { icon: 'checkmark', tone: 'success' },
  returnStarted: { icon: 'camera-outline', tone: 'neutral' },
  returnFinished: { icon: 'checkmark', tone: 'success' },
  timestamped: { icon: 'shield-checkmark-outline', tone: 'success' },
  exported: { icon: 'share-outline', tone: 'neutral' },
  imported: { icon: 'download-outline', tone: 'info' },
  unlocked: { icon: 'lock-open-outline', tone: 'neutral' },
  addendumAdded: { icon: 'add', tone: 'warning' },
  photoDeleted: { icon: 'trash-outline', tone: 'error' },
  restored: { icon: 'archive-outline', tone: 'info' },
};

export function TimelineDay({ day }: { day: EventDay }) {
  const styles = useStyles();
  return (
    <>
      <SectionTitle title={formatCalendarDate(day.date, 'weekdayDate')} />
      <Card role="list" style={styles.card}>
        {day.events.map((event) => (
          <EventRow key={event.id} event={event} isLast={event === day.events.at(-1)} />
        ))}
      </Card>
    </>
  );
}

function EventRow({ event, isLast }: { event: TimelineEvent; isLast: boolean }) {
  const styles = useStyles();
  const { isTextLarge } = useDisplayLayout();
  const time = formatInstant(event.at, event.utcOffsetMinutes, 'time');
  return (
    <Row role="listitem" gap="md" style={styles.event}>
      {!isTextLarge && (
        <View style={styles.rail}>
          <IconDisc {...EVENT_ICONS[event.type]} />
          {!isLast && <View style={styles.connector} />}
        </View>
      )}
      <Stack isFlexible style={[styles.text, !isLast && styles.textBeforeNext]}>
        <Text variant="bodyStrong">{TIMELINE_EVENT_LABELS[event.type]}</Text>
        <Text variant="secondary" color="textSecondary">
          {joinLabels(`${time} (${formatUtcOffset(event.utcOffsetMinutes)})`, event.detail)}
        </Text>
      </Stack>
    </Row>
  );
}
