import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { getMaxFontScale, useTextStyle, type TextAppearance } from './AppText';
import { getDirectionStyle } from './textDirection';
import { ScrollContainerContext } from './useScrollIntoView';

export interface InputProps
  extends Omit<TextInputProps, 'onFocus' | 'onBlur'>, TextAppearance {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** An unframed text input that stays above the keyboard while it has focus. */
export function Input({
  ref,
  label,
  variant,
  weight,
  tone,
  color,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const textStyle = useTextStyle({ variant, weight, tone, color });
  const scrollContainer = useContext(ScrollContainerContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.textPrimary}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...inputProps}
      onFocus={() => {
        scrollContainer?.setFocusedInput(inputRef.current);
        onFocus?.();
      }}
      onBlur={() => {
        scrollContainer?.setFocusedInput(null);
        onBlur?.();
      }}
      onLayout={() => {
        if (inputRef.current?.isFocused()) {
          scrollContainer?.scrollIntoView(inputRef.current);
        }
      }}
      style={[
        styles.input,
        textStyle,
        inputProps.multiline ? styles.multiline : styles.singleLine,
        getDirectionStyle(inputProps.value),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: 0, paddingHorizontal: 0 },
  // iOS misaligns and clips single-line text that has a lineHeight.
  singleLine: { lineHeight: undefined },
  multiline: { textAlignVertical: 'top' },
});
