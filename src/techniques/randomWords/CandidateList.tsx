import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { slideInAnimation } from '../../animations/motion';
import {
  AppText,
  Button,
  Card,
  Chip,
  EmptyState,
  IconButton,
  Separator,
} from '../../components/ui';
import { CheckIcon, XIcon } from '../../components/ui/icons';
import { useAppStore } from '../../store/hooks';
import { selectEntries } from '../../store/selectors';
import { sizes, useAccent } from '../../theme';
import { useEditor, useEntries } from '../common/editorContext';
import { useEntryActions } from '../common/useEntryActions';
import type { GeneratedWord } from './generation';
import type { WordGenerator } from './useWordGenerator';
import { findWord } from './wordEntries';

const EMPTY_MESSAGES = {
  fromWord:
    'Type a word and tap Generate. Keep the words that spark something.',
  randomCharacters: 'Tap Generate to draw five letters, and a word for each.',
};

export function CandidateList({
  generator,
}: {
  generator: WordGenerator;
}): ReactElement | null {
  const { mode, candidates, generatedWords, discardWord } = generator;
  const hasKeptWords = useEntries(entries => entries.length > 0);
  if (generatedWords.length === 0 && hasKeptWords) {
    return null;
  }
  if (candidates.length === 0) {
    return generatedWords.length === 0 ? (
      <EmptyState title="Five words at a time" message={EMPTY_MESSAGES[mode]} />
    ) : (
      <EmptyState
        title="Nothing in those?"
        message="Tap Generate for five more."
      />
    );
  }
  return (
    <Animated.View
      key={generatedWords.map(({ word }) => word).join()}
      entering={slideInAnimation}
    >
      <Card role="list" aria-label="Generated words">
        {candidates.map((candidate, index) => (
          <Fragment key={candidate.word}>
            {index > 0 && <Separator />}
            <CandidateRow
              {...candidate}
              onDiscard={() => discardWord(candidate.word)}
            />
          </Fragment>
        ))}
      </Card>
    </Animated.View>
  );
}

function CandidateRow({
  word,
  matchedText,
  onDiscard,
}: GeneratedWord & { onDiscard: () => void }): ReactElement {
  const { fileId, technique } = useEditor();
  const { store } = useAppStore();
  const { color } = useAccent(technique.accent);
  const { addEntry } = useEntryActions();
  const isKept = useEntries(entries => findWord(entries, word) !== undefined);
  const matchIndex = word.indexOf(matchedText);

  function keepWord(): void {
    // A second tap can arrive before the row has rendered as kept.
    if (!findWord(selectEntries(store.getState(), fileId), word)) {
      addEntry({ text: word });
    }
  }

  return (
    <View role="listitem" style={styles.row}>
      <AppText variant="heading" style={styles.word}>
        {word.slice(0, matchIndex)}
        <Text style={{ color }}>{matchedText}</Text>
        {word.slice(matchIndex + matchedText.length)}
      </AppText>
      <View style={styles.actions}>
        {isKept ? (
          <Chip label="Kept" icon={CheckIcon} accent={technique.accent} />
        ) : (
          <>
            <IconButton
              icon={XIcon}
              size={18}
              label={`Discard ${word}`}
              onPress={onDiscard}
            />
            <Button
              label="Keep"
              accessibilityLabel={`Keep ${word}`}
              variant="secondary"
              size="small"
              onPress={keepWord}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 6,
    paddingStart: sizes.pageMargin,
    paddingEnd: 12,
  },
  word: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    marginStart: 'auto',
  },
});
