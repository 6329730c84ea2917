import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { AppText, FieldError, Input } from '../../components/ui';
import { createStyleHook, radii } from '../../theme';
import { applyCodeInput, CODE_LENGTH, type CodeParser } from './codeInput';

export interface CodeInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'autoComplete' | 'keyboardType' | 'textContentType'
> {
  label: string;
  parseCode: CodeParser;
}

interface CodeFieldProps extends CodeInputProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
  /** Called when the last box is filled, and on Enter. */
  onSubmit: (code: string) => void;
}

// Android reads 'transparent', whose value is 0, as an unset colour.
const INVISIBLE_COLOR = '#FFFFFF00';

/** Six boxes under one invisible input, so that paste, autofill and screen readers see one field. */
export function CodeField({
  code,
  error,
  parseCode,
  onChange,
  onSubmit,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    const nextCode = applyCodeInput(code, text, parseCode);
    if (nextCode !== code) {
      onChange(nextCode);
      if (nextCode.length === CODE_LENGTH) {
        onSubmit(nextCode);
      }
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== null && styles.invalid,
                isFocused && index === code.length && styles.active,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <Input
          {...inputProps}
          value={code}
          color={INVISIBLE_COLOR}
          selectionColor={INVISIBLE_COLOR}
          // `caretHidden` would also disable long-press paste on Android.
          cursorColor={INVISIBLE_COLOR}
          autoCapitalize="characters"
          autoCorrect={false}
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={() => onSubmit(code)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: 10 },
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  active: { borderWidth: 2, borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  // At this size every tap lands after the text, which keeps the caret at the end.
  input: { fontSize: 1 },
}));
