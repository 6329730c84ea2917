import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlay';
import type { Entry } from '../../domain/types';
import { useFileSlotCheck } from '../../hooks/useFileSlotCheck';
import { useAppStore } from '../../store/hooks';
import { selectEntries } from '../../store/selectors';
import { useEditor } from '../common/editorContext';
import { MAX_WORD_COUNT, MIN_WORD_COUNT } from '../forced/forcedModel';
import { WordChoiceSheet } from './WordChoiceSheet';

/** Returns a function that continues the kept words in a new Forced relationship file. */
export function useLinkWords(): () => void {
  const { fileId } = useEditor();
  const { store } = useAppStore();
  const { openSheet, showToast } = useOverlay();
  const navigation = useNavigation();
  const checkFileSlot = useFileSlotCheck();

  function continueWithWords(words: readonly Entry[]): void {
    navigation.navigate('TechniquePicker', {
      techniqueId: 'forced',
      continuation: { fileId, entryIds: words.map(word => word.id) },
    });
  }

  return () => {
    const words = selectEntries(store.getState(), fileId);
    if (words.length < MIN_WORD_COUNT) {
      showToast({ message: 'It takes two kept words to make a link.' });
      return;
    }
    if (!checkFileSlot()) {
      return;
    }
    if (words.length <= MAX_WORD_COUNT) {
      continueWithWords(words);
    } else {
      openSheet({
        label: 'Words to link',
        content: (
          <WordChoiceSheet
            title="Words to link"
            groups={[{ id: fileId, words }]}
            minCount={MIN_WORD_COUNT}
            maxCount={MAX_WORD_COUNT}
            confirmLabel="Continue"
            onConfirm={continueWithWords}
          />
        ),
      });
    }
  };
}
