import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { AppText } from './AppText';
import { CharacterCount } from './CharacterCount';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends InputProps {
  error?: string | null;
  /** Shows a counter. Text past the limit is kept, never cut. */
  characterLimit?: number;
  isLabelHidden?: boolean;
}

export function TextField({
  error,
  characterLimit,
  isLabelHidden = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="caption" weight="semibold" tone="textTertiary">
            {inputProps.label}
          </AppText>
          {characterLimit !== undefined && inputProps.value !== '' && (
            <CharacterCount text={inputProps.value} limit={characterLimit} />
          )}
        </View>
      )}
      <Input
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 8 },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
  input: {
    minHeight: 48,
    paddingVertical: 12,
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  multiline: { minHeight: 84, maxHeight: 160 },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
}));
