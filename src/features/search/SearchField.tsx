import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { Glyph, IconButton, Input } from '../../components/ui';
import { MagnifyingGlassIcon, XIcon } from '../../components/ui/icons';
import { createStyleHook, radii, sizes } from '../../theme';

const LABEL = 'Search files and ideas';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const hasQuery = query !== '';

  // Android's back button would otherwise leave the app from the results.
  useFocusEffect(
    useCallback(() => {
      if (!hasQuery) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onChange('');
          return true;
        },
      );
      return () => subscription.remove();
    }, [hasQuery, onChange]),
  );

  return (
    <View style={styles.field}>
      <Glyph icon={MagnifyingGlassIcon} tone="textTertiary" />
      <Input
        role="searchbox"
        label={LABEL}
        placeholder={LABEL}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        returnKeyType="search"
        style={styles.input}
      />
      {hasQuery && (
        <IconButton
          icon={XIcon}
          label="Clear search"
          size={18}
          onPress={() => onChange('')}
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
