import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  AppText,
  FieldError,
  Input,
  Touchable,
  type TextAppearance,
} from '../../components/ui';
import { isBlank } from '../../domain/text';
import { useAutosave, type AutosaveOptions } from './useAutosave';
import { useDraft } from './useDraft';

interface EditableTextProps extends AutosaveOptions {
  /** The accessible name of the input. */
  label: string;
  placeholder?: string;
  appearance?: TextAppearance;
  canEdit: boolean;
  /** When editing ends on blank text, the earlier text returns and `onClear` is called. */
  isRequired?: boolean;
  onClear?: () => void;
  onLongPress?: (startEditing: () => void) => void;
  /** The padding here is part of the touch area. */
  style?: StyleProp<ViewStyle>;
}

/** Text that turns into an autosaving input when tapped. */
export function EditableText(props: EditableTextProps): ReactElement {
  const { storedText, placeholder, appearance, canEdit, onLongPress } = props;
  const [isEditing, setIsEditing] = useState(false);
  const hasUnsavedDraft = useDraft(props.draftKey).text !== '';

  if (canEdit && (isEditing || hasUnsavedDraft)) {
    return (
      <TextEditor
        {...props}
        shouldFocus={isEditing}
        onEditingChange={setIsEditing}
      />
    );
  }
  const text = storedText ? (
    <AppText {...appearance}>{storedText}</AppText>
  ) : (
    <AppText variant={appearance?.variant} tone="textTertiary">
      {placeholder}
    </AppText>
  );
  const startEditing = (): void => setIsEditing(true);
  const openMenu = onLongPress && (() => onLongPress(startEditing));
  if (!canEdit && !openMenu) {
    return <View style={props.style}>{text}</View>;
  }
  return (
    <Touchable
      accessibilityHint={canEdit ? 'Edits the text' : undefined}
      onPress={canEdit ? startEditing : openMenu}
      onLongPress={openMenu}
      style={props.style}
    >
      {text}
    </Touchable>
  );
}

interface TextEditorProps extends EditableTextProps {
  shouldFocus: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

function TextEditor(props: TextEditorProps): ReactElement {
  const { storedText, onSave, onClear, onEditingChange } = props;
  const [initialText] = useState(storedText);
  const [hasHadFocus, setHasHadFocus] = useState(false);
  const { text, error, changeText, flush } = useAutosave(props);

  function finishEditing(): void {
    if (isBlank(flush()) && props.isRequired) {
      // Erasing letter by letter autosaves a fragment, which must not remain.
      onSave(initialText, storedText);
      onClear?.();
    }
    onEditingChange(false);
  }

  return (
    <View style={[props.style, styles.editor]}>
      <Input
        {...props.appearance}
        label={props.label}
        placeholder={props.placeholder}
        value={text}
        onChangeText={changeText}
        // Android would put the caret at the start.
        selection={
          hasHadFocus ? undefined : { start: text.length, end: text.length }
        }
        onFocus={() => {
          setHasHadFocus(true);
          onEditingChange(true);
        }}
        onBlur={finishEditing}
        autoFocus={props.shouldFocus}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: 6 } });
