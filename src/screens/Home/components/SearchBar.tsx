import { TextInput } from 'react-native';

import { Icon, IconButton, Row } from '../../../components/ui';
import { useTheme } from '../../../design-system';
import { useStyles } from '../styles';

export function SearchBar({ text, onChange }: { text: string; onChange(text: string): void }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <Row gap="xs" style={styles.searchBar}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label="Search rentals"
        placeholder="Car, plate or company"
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={colorScheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={onChange}
        style={styles.searchInput}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
