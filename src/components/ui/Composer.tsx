import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, sizes } from '../../theme';
import { FieldError } from './FieldError';
import { Glyph } from './Glyph';
import { ArrowUpIcon } from './icons';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';

interface ComposerProps extends InputProps {
  onSubmit: () => void;
  error?: string | null;
  /** Shown inside the frame, above the input: where the text will go. */
  header?: ReactNode;
  /** A button beside the send button, while the input is empty. */
  inputAction?: ReactNode;
}

/** Enter submits and keeps the keyboard. It is multiline so that a pasted list keeps its lines. */
export function Composer({
  onSubmit,
  error,
  header,
  inputAction,
  ...inputProps
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const isEmpty = inputProps.value.trim() === '';
  return (
    <View style={styles.container}>
      {error ? <FieldError message={error} /> : null}
      <View style={styles.frame}>
        {header}
        <View style={styles.inputRow}>
          <Input
            placeholder={inputProps.label}
            {...inputProps}
            multiline
            submitBehavior="submit"
            enterKeyHint="send"
            onSubmitEditing={() => onSubmit()}
            style={styles.input}
          />
          {isEmpty && inputAction}
          <Touchable
            aria-label="Add"
            disabled={isEmpty}
            onPress={onSubmit}
            style={styles.submitButton}
          >
            <View style={[styles.submitDisc, isEmpty && styles.disabledDisc]}>
              <Glyph
                icon={ArrowUpIcon}
                size={18}
                weight="bold"
                tone={isEmpty ? 'textTertiary' : 'textInverse'}
              />
            </View>
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: 8 },
  frame: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.composer,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', padding: 3 },
  input: {
    flex: 1,
    maxHeight: 132,
    paddingVertical: 11.5,
    paddingStart: 13,
  },
  submitButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  submitDisc: {
    padding: 8,
    backgroundColor: colors.textPrimary,
    borderRadius: radii.pill,
  },
  disabledDisc: { backgroundColor: colors.controlFill },
}));
