import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, CheckMark, Touchable } from '../../components/ui';
import { getDirectionStyle } from '../../components/ui/textDirection';
import type { Entry } from '../../domain/types';
import { radii, sizes, useTheme } from '../../theme';
import { CaptionedEntry } from '../common/CaptionedEntry';
import { useEditor, useEntries, useEntry } from '../common/editorContext';
import { EntrySlot } from '../common/EntrySlot';
import { useEntryActions } from '../common/useEntryActions';

export const QuestionCard = memo(function QuestionCardView({
  questionId,
}: {
  questionId: string;
}): ReactElement | null {
  const question = useEntry(questionId);
  if (!question) {
    return null;
  }
  return (
    <Card role="group" aria-label={question.text} style={styles.card}>
      <View style={styles.question}>
        <CaptionedEntry
          entry={question}
          label="Question"
          appearance={{ weight: 'semibold' }}
        />
      </View>
      <Answer questionId={questionId} />
      <ResolvedToggle question={question} />
    </Card>
  );
});

function Answer({ questionId }: { questionId: string }): ReactElement {
  const { technique } = useEditor();
  const theme = useTheme();
  const answerText = useEntries(
    entries => entries.find(entry => entry.parentId === questionId)?.text,
  );
  const isRightToLeft = getDirectionStyle(answerText ?? '') !== undefined;
  const backgroundColor =
    answerText !== undefined
      ? theme.resolveAccent(technique.accent).color
      : theme.colors.outline;
  return (
    <View style={[styles.answer, isRightToLeft && styles.reversed]}>
      <View style={[styles.answerBar, { backgroundColor }]} />
      <View style={styles.answerSlot}>
        <EntrySlot
          address={{ section: 'answer', parentId: questionId }}
          label="Answer"
          placeholder="Write an answer"
          emptyText="No answer yet"
          appearance={{ tone: 'textSecondary' }}
          style={styles.answerText}
          captionStyle={styles.answerCaption}
        />
      </View>
    </View>
  );
}

function ResolvedToggle({ question }: { question: Entry }): ReactElement {
  const { canEdit } = useEditor();
  const { updateEntry } = useEntryActions();
  const { id, text, resolved } = question;
  const openLabel = canEdit ? 'Mark resolved' : 'Open';
  return (
    <Touchable
      role="checkbox"
      aria-label={`Resolved: ${text}`}
      aria-checked={resolved}
      disabled={!canEdit}
      onPress={() => updateEntry(id, { resolved: !resolved })}
      style={styles.toggle}
    >
      <CheckMark isChecked={resolved} tone="success" />
      <AppText
        variant="caption"
        weight="medium"
        tone={resolved ? 'success' : 'textTertiary'}
      >
        {resolved ? 'Resolved' : openLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10, paddingVertical: 2 },
  question: { flexDirection: 'row', paddingStart: 14 },
  answer: {
    flexDirection: 'row',
    gap: 10,
    marginTop: -8,
    marginBottom: -4,
    paddingHorizontal: 15,
  },
  reversed: { flexDirection: 'row-reverse' },
  answerBar: { width: 2.5, marginVertical: 7, borderRadius: radii.pill },
  answerSlot: { flex: 1 },
  answerText: { paddingVertical: 8 },
  answerCaption: { marginTop: -6, marginBottom: 8, pointerEvents: 'none' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
  },
});
