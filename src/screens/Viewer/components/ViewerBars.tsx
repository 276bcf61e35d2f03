import { useNavigation } from '@react-navigation/native';

import { MAX_HEADER_FONT_SCALE } from '../../../components/layout';
import { Button, IconButton, Row, Stack, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { joinLabels } from '../../../domain/format';
import { describePhotoOrigin, describePhotoSubject } from '../../../domain/labels';
import type { Photo, RentalRecord } from '../../../domain/types';
import { useStyles } from '../styles';

interface ViewerTitleBarProps {
  record: RentalRecord;
  photo: Photo;
  position: string;
  onDelete(): void;
}

export function ViewerTitleBar({ record, photo, position, onDelete }: ViewerTitleBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = describePhotoSubject(record, photo);
  const subtitle = joinLabels(describePhotoOrigin(record, photo), position);
  useAnnouncement(`${title}. ${subtitle}`);
  return (
    <Row style={styles.titleBar}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Stack isFlexible>
        <Text
          role="heading"
          variant="cardTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          isCentered
        >
          {title}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          isCentered
        >
          {subtitle}
        </Text>
      </Stack>
      <IconButton icon="trash-outline" label="Delete photo" onPress={onDelete} />
    </Row>
  );
}

interface ViewerActionsProps {
  hasNote: boolean;
  hasPrevious: boolean;
  hasNext: boolean;
  onMove(step: number): void;
  onEditNote(): void;
}

export function ViewerActions({
  hasNote,
  hasPrevious,
  hasNext,
  onMove,
  onEditNote,
}: ViewerActionsProps) {
  const styles = useStyles();
  return (
    <Row style={styles.actions}>
      <IconButton
        icon="arrow-back"
        label="Previous photo"
        isDisabled={!hasPrevious}
        onPress={() => onMove(-1)}
      />
      <Button
        label={hasNote ? 'Edit note' : 'Add a note'}
        variant="secondary"
        onPress={onEditNote}
        style={styles.fill}
      />
      <IconButton
        icon="arrow-forward"
        label="Next photo"
        isDisabled={!hasNext}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}
