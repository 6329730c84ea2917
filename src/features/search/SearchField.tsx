import { startTransition, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph, IconButton, Input } from '../../components/ui';
import { MagnifyingGlassIcon, XIcon } from '../../components/ui/icons';
import { useBackButton } from '../../navigation/useBackButton';
import { createStyleHook, radii, sizes } from '../../theme';

interface SearchFieldProps {
  /** Called in a transition, so that the field echoes each keystroke before the results render. */
  onChange: (query: string) => void;
}

export function SearchField({ onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const hasQuery = query !== '';

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    startTransition(() => onChange(nextQuery));
  }
  useBackButton(() => changeQuery(''), hasQuery);

  return (
    <View style={styles.field}>
      <Glyph icon={MagnifyingGlassIcon} tone="textTertiary" />
      <Input
        role="searchbox"
        label="Search files and ideas"
        placeholder="Search your ideas"
        value={query}
        onChangeText={changeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {hasQuery && (
        <IconButton
          icon={XIcon}
          label="Clear search"
          size={18}
          onPress={() => changeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 6,
    marginHorizontal: sizes.pageMargin,
    paddingStart: 12,
    backgroundColor: colors.controlFill,
    borderRadius: radii.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
}));
