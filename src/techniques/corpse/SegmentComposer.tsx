import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  CharacterCount,
  FieldError,
  Input,
  ScreenFooter,
} from '../../components/ui';
import { HourglassMediumIcon } from '../../components/ui/icons';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import { isBlank, normalizeText } from '../../domain/text';
import { validateEntryText } from '../../domain/validation';
import { useAppState } from '../../store/hooks';
import {
  selectIsWaitingForAnotherWriter,
  selectMembers,
} from '../../store/selectors';
import { createStyleHook, radii } from '../../theme';
import {
  useComposerFocusProps,
  useEditor,
  useIsComposing,
} from '../common/editorContext';
import { KeptDraft } from '../common/KeptDraft';
import { useDraft } from '../common/useDraft';
import { useEntryActions } from '../common/useEntryActions';

/** The field stays editable out of turn, and its draft is kept until it is added. */
export function SegmentComposer({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const { fileId, canEdit, technique } = useEditor();
  const { addEntry } = useEntryActions();
  const focusProps = useComposerFocusProps();
  const isComposing = useIsComposing();
  const draft = useDraft('segment');
  const [error, setError] = useState<string | null>(null);
  const isWaiting = useAppState(state =>
    selectIsWaitingForAnotherWriter(state, fileId),
  );

  function submitDraft(): void {
    const result = validateEntryText(draft.readLatestText(), technique.id);
    if (!result.ok) {
      setError(result.reason === 'textTooLong' ? result.message : null);
    } else if (addEntry({ text: result.value })) {
      draft.setText('');
    }
  }

  if (!canEdit) {
    return <KeptDraft text={draft.text} />;
  }
  // With the keyboard up it moves into the frame, to leave room for the last segment.
  const addButton = (
    <Button
      label={isWaiting ? 'Waiting for another writer' : 'Add segment'}
      icon={isWaiting ? HourglassMediumIcon : undefined}
      size={isComposing ? 'small' : 'regular'}
      disabled={isWaiting || isBlank(draft.text)}
      onPress={submitDraft}
    />
  );
  return (
    <ScreenFooter>
      {isWaiting && <InvitationBanner />}
      {error ? <FieldError message={error} /> : null}
      <View style={styles.frame}>
        <Input
          {...focusProps}
          label={label}
          placeholder={label}
          value={draft.text}
          onChangeText={text => {
            setError(null);
            draft.setText(text);
          }}
          onSubmitEditing={submitDraft}
          multiline
          submitBehavior="submit"
          enterKeyHint="send"
          style={styles.input}
        />
        <View style={styles.frameFooter}>
          <CharacterCount
            text={normalizeText(draft.text)}
            limit={TECHNIQUE_RULES.corpse.maxEntryLength}
          />
          {isComposing && addButton}
        </View>
      </View>
      {!isComposing && addButton}
    </ScreenFooter>
  );
}

/** Shown to an owner who would otherwise wait for a writer that the file doesn't have. */
function InvitationBanner(): ReactElement | null {
  const { fileId } = useEditor();
  const navigation = useNavigation();
  const isComposing = useIsComposing();
  const hasEditor = useAppState(state =>
    selectMembers(state, fileId).some(member => member.role === 'editor'),
  );
  if (hasEditor || isComposing) {
    return null;
  }
  return (
    <Banner
      message="Nobody else can write here yet."
      action={{
        label: 'Invite',
        onPress: () => navigation.navigate('Share', { fileId }),
      }}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    paddingTop: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  input: {
    minHeight: 44,
    maxHeight: 84,
    paddingHorizontal: 12,
  },
  frameFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    padding: 8,
  },
}));
