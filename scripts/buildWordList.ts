// Derives src/assets/wordList.json from WordNet 3.0 and SCOWL, as Debian's
// wordnet-base and scowl packages install them.
// Usage: tsx scripts/buildWordList.ts [SHARE_DIRECTORY, default /usr/share]
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  type Lexicon,
  readIrregularForms,
  readLexicon,
} from './buildWordList/wordNet';

const OUTPUT_PATH = 'src/assets/wordList.json';
const EXCLUSIONS_PATH = 'scripts/buildWordList/exclusions.txt';
const WORD_PATTERN = /^[a-z]{3,12}$/;

// Lexicographer file numbers, from lexnames(5WN).
const CONCRETE_NOUN_FILES = new Set([
  5, // noun.animal
  6, // noun.artifact
  8, // noun.body
  13, // noun.food
  17, // noun.object
  19, // noun.phenomenon
  20, // noun.plant
  25, // noun.shape
  27, // noun.substance
]);
const OTHER_NOUN_FILES = new Set([
  4, // noun.act
  10, // noun.communication
  11, // noun.event
  14, // noun.group
  15, // noun.location
  18, // noun.person
  28, // noun.time
]);
// The longer nouns of those files are nearly all abstract.
const MAX_OTHER_NOUN_LENGTH = 7;
const ACTION_VERB_FILES = new Set([
  29, // verb.body
  35, // verb.contact
  36, // verb.creation
  38, // verb.motion
  39, // verb.perception
  43, // verb.weather
]);

/** SCOWL's sizes rank words by frequency: 10 is the most common, 35 a small dictionary. */
function readScowlWords(directory: string, sizes: number[]): Set<string> {
  const fileNames = sizes.flatMap(size => [
    `english-words.${size}`,
    `british-words.${size}`,
  ]);
  return new Set(
    fileNames.flatMap(fileName =>
      readFileSync(path.join(directory, fileName), 'utf8').split('\n'),
    ),
  );
}

function readExclusions(): Set<string> {
  const text = readFileSync(EXCLUSIONS_PATH, 'utf8');
  return new Set(text.replace(/^#.*$/gm, '').split(/\s+/));
}

function isRegularInflection(word: string, lexicon: Lexicon): boolean {
  const stems = [/s$/, /es$/, /ed$/, /(?<=[^e]e)d$/, /ing$/]
    .filter(suffix => suffix.test(word) && !word.endsWith('ss'))
    .map(suffix => word.replace(suffix, ''));
  const candidates = word.endsWith('ing')
    ? stems.flatMap(stem => [stem, `${stem}e`])
    : stems;
  return candidates.some(
    stem =>
      stem.length > 2 && (lexicon.noun.has(stem) || lexicon.verb.has(stem)),
  );
}

/** Judges `word` by its most frequent part of speech and sense. */
function isConcrete(
  word: string,
  isCommon: boolean,
  lexicon: Lexicon,
): boolean {
  const [dominant] = [lexicon.noun, lexicon.verb, lexicon.adj, lexicon.adv]
    .flatMap(lemmas => lemmas.get(word) ?? [])
    .sort((left, right) => right.tagCount - left.tagCount);
  if (dominant === undefined || dominant.isRestricted) {
    return false;
  }
  const { lexicographerFile, tagCount } = dominant;
  if (CONCRETE_NOUN_FILES.has(lexicographerFile)) {
    return true;
  }
  if (ACTION_VERB_FILES.has(lexicographerFile)) {
    return isCommon || tagCount >= 3;
  }
  return (
    OTHER_NOUN_FILES.has(lexicographerFile) &&
    isCommon &&
    word.length <= MAX_OTHER_NOUN_LENGTH
  );
}

function buildWordList(shareDirectory: string): string[] {
  const wordNetDirectory = path.join(shareDirectory, 'wordnet');
  const scowlDirectory = path.join(shareDirectory, 'dict', 'scowl');
  const lexicon = readLexicon(wordNetDirectory);
  const irregularForms = readIrregularForms(wordNetDirectory);
  const commonWords = readScowlWords(scowlDirectory, [10, 20]);
  const exclusions = readExclusions();

  return [...readScowlWords(scowlDirectory, [10, 20, 35])]
    .filter(word => WORD_PATTERN.test(word) && !exclusions.has(word))
    .filter(word => !irregularForms.has(word))
    .filter(word => !isRegularInflection(word, lexicon))
    .filter(word => isConcrete(word, commonWords.has(word), lexicon))
    .sort();
}

const words = buildWordList(process.argv[2] ?? '/usr/share');
writeFileSync(OUTPUT_PATH, `${JSON.stringify(words, null, 2)}\n`);
console.log(`Wrote ${words.length} words to ${OUTPUT_PATH}`);
