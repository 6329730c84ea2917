import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { AppText, Chip, ChipGroup, SectionHeader } from '../../components/ui';
import { DiceFiveIcon, PlusIcon, ShuffleIcon } from '../../components/ui/icons';
import type { Entry } from '../../domain/types';
import { useAppStore } from '../../store/hooks';
import { selectEntries, selectFiles } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { useEditor, useEntries } from '../common/editorContext';
import { filterBySection } from '../common/entryQueries';
import { drawWords } from '../randomWords/generation';
import { WordChips } from '../randomWords/WordChips';
import {
  WordChoiceSheet,
  type WordGroup,
} from '../randomWords/WordChoiceSheet';
import { filterNewWords } from '../randomWords/wordEntries';
import { MAX_WORD_COUNT, WORD_LIMIT_MESSAGE } from './forcedModel';
import { useAddWords } from './useAddWords';

interface WordsSectionProps {
  onTypeWord: () => void;
}

export function WordsSection({ onTypeWord }: WordsSectionProps): ReactElement {
  const { canEdit } = useEditor();
  const words = useEntries(entries => filterBySection(entries, 'word'));
  const isFull = words.length >= MAX_WORD_COUNT;
  return (
    <>
      <SectionHeader
        title="Words"
        detail={`${words.length} of ${MAX_WORD_COUNT}`}
        isFlush
        isFirst
      />
      <View style={styles.content}>
        {/* Above the words, so that a new word never moves these from under a finger. */}
        {canEdit && <WordSources words={words} onTypeWord={onTypeWord} />}
        {words.length > 0 ? (
          <WordChips label="Words" words={words} />
        ) : (
          <AppText tone="textTertiary" style={styles.hint}>
            {canEdit ? 'Start with words that seem unrelated.' : 'No words yet'}
          </AppText>
        )}
        {canEdit && isFull && (
          <AppText variant="caption" tone="textTertiary" style={styles.hint}>
            {WORD_LIMIT_MESSAGE}
          </AppText>
        )}
      </View>
    </>
  );
}

/** The kept words of each Random words file, without repeats or `excludedWords`. */
function selectKeptWordGroups(
  state: AppState,
  excludedWords: readonly Entry[],
): WordGroup[] {
  const files = selectFiles(state).filter(
    file => file.technique === 'randomWords',
  );
  const keptWords = filterNewWords(
    files.flatMap(file => selectEntries(state, file.id)),
    excludedWords,
  );
  return files
    .map(({ id, title }) => ({
      id,
      title,
      words: keptWords.filter(word => word.fileId === id),
    }))
    .filter(group => group.words.length > 0);
}

function WordSources({
  words,
  onTypeWord,
}: WordsSectionProps & { words: readonly Entry[] }): ReactElement {
  const { store } = useAppStore();
  const { openSheet, showToast } = useOverlay();
  const addWords = useAddWords();
  const freeCount = MAX_WORD_COUNT - words.length;
  const isFull = freeCount <= 0;

  function addWordsOrWarn(texts: readonly string[]): void {
    const refused = addWords(texts);
    if (refused) {
      showToast({ message: refused.message });
    }
  }

  function drawWord(): void {
    addWordsOrWarn(
      drawWords(
        1,
        words.map(word => word.text.toLowerCase()),
      ),
    );
  }

  function chooseKeptWords(): void {
    const groups = selectKeptWordGroups(store.getState(), words);
    if (groups.length === 0) {
      showToast({
        message:
          'No kept words to add. Keep some in a Random words file first.',
        action: { label: 'Pick one', onPress: drawWord },
      });
      return;
    }
    openSheet({
      label: 'From Random words',
      content: (
        <WordChoiceSheet
          title="From Random words"
          groups={groups}
          minCount={1}
          maxCount={freeCount}
          confirmLabel="Add words"
          onConfirm={chosenWords =>
            addWordsOrWarn(chosenWords.map(word => word.text))
          }
        />
      ),
    });
  }

  return (
    <ChipGroup>
      <Chip
        label="Type"
        aria-label="Type a word"
        icon={PlusIcon}
        disabled={isFull}
        onPress={onTypeWord}
      />
      <Chip
        label="Pick"
        aria-label="Pick one at random"
        icon={ShuffleIcon}
        disabled={isFull}
        onPress={drawWord}
      />
      <Chip
        label="From Random words"
        icon={DiceFiveIcon}
        disabled={isFull}
        onPress={chooseKeptWords}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  hint: { paddingHorizontal: 4 },
});
