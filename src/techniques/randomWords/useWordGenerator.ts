import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import {
  generateFromRandomLetters,
  generateFromWord,
  type GeneratedWord,
} from './generation';

type GenerationMode = 'fromWord' | 'randomCharacters';

export interface WordGenerator {
  mode: GenerationMode;
  seedText: string;
  /** The last result, with its discarded words. */
  generatedWords: readonly GeneratedWord[];
  /** The last result, without its discarded words. */
  candidates: readonly GeneratedWord[];
  changeMode: (mode: GenerationMode) => void;
  setSeedText: (seedText: string) => void;
  generateWords: () => void;
  discardWord: (word: string) => void;
}

export function useWordGenerator(): WordGenerator {
  const [mode, setMode] = useState<GenerationMode>('fromWord');
  const [seedText, setSeedText] = useState('');
  const [generatedWords, setGeneratedWords] = useState<GeneratedWord[]>([]);
  const [discardedWords, setDiscardedWords] = useState<string[]>([]);
  return {
    mode,
    seedText,
    generatedWords,
    candidates: generatedWords.filter(
      ({ word }) => !discardedWords.includes(word),
    ),
    setSeedText,
    changeMode: nextMode => {
      if (nextMode !== mode) {
        setMode(nextMode);
        setGeneratedWords([]);
      }
    },
    generateWords: () => {
      const words =
        mode === 'fromWord'
          ? generateFromWord(seedText)
          : generateFromRandomLetters();
      setGeneratedWords(words);
      setDiscardedWords([]);
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(
        words.map(({ word }) => word).join(', '),
      );
    },
    discardWord: word => setDiscardedWords(words => [...words, word]),
  };
}
