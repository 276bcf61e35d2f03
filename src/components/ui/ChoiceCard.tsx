import { createThemedStyles } from '../../design-system';
import { joinLabels } from '../../domain/format';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

interface ChoiceCardProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  /** Shown before the radio mark, such as a price. */
  value?: string;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceCard({ value, isSelected, onPress, ...row }: ChoiceCardProps) {
  const styles = useStyles();
  const { isTextLarge, isNarrow } = useDisplayLayout();
  const valueText = value ? <Text variant="cardTitle">{value}</Text> : null;
  return (
    <TouchableCard
      role="radio"
      aria-label={joinLabels(row.title, row.subtitle, value)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={isSelected && styles.selected}
    >
      <ListRow
        {...row}
        icon={isNarrow && value ? undefined : row.icon}
        trailing={
          <Row>
            {!isTextLarge && valueText}
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size="large"
              color={isSelected ? 'primary' : 'controlBorder'}
            />
          </Row>
        }
      />
      {isTextLarge && valueText}
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { borderColor: colors.primary, boxShadow: `inset 0px 0px 0px 1px ${colors.primary}` },
}));
