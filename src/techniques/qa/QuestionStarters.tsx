import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/ui';
import { sizes } from '../../theme';
import { useEditorView } from '../common/editorContext';
import { useDraft } from '../common/useDraft';
import { applyStarter, QUESTION_DRAFT_KEY, STARTERS } from './questions';

export function QuestionStarters({
  onApply,
}: {
  onApply: () => void;
}): ReactElement | null {
  const draft = useDraft(QUESTION_DRAFT_KEY);
  const isEditingElsewhere = useEditorView(
    state => state.isKeyboardVisible && !state.isComposerFocused,
  );
  if (isEditingElsewhere) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {STARTERS.map(starter => (
        <Chip
          key={starter}
          label={starter}
          aria-label={`Start with ${starter}`}
          onPress={() => {
            draft.setText(applyStarter(draft.readLatestText(), starter));
            onApply();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginVertical: -4, marginHorizontal: -sizes.pageMargin },
  content: { gap: 6, paddingVertical: 4, paddingHorizontal: sizes.pageMargin },
});
