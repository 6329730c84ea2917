import { readFileSync } from 'node:fs';
import path from 'node:path';

export type PartOfSpeech = 'noun' | 'verb' | 'adj' | 'adv';

/** One lemma in one part of speech. */
export interface Lemma {
  /** The number of the lexicographer file that holds its most frequent sense. */
  lexicographerFile: number;
  /** How often it occurs in WordNet's sense-tagged corpus. */
  tagCount: number;
  /** Its most frequent sense is a name, an abbreviation or an offensive term. */
  isRestricted: boolean;
}

export type Lexicon = Record<PartOfSpeech, Map<string, Lemma>>;

// The `ss_type` field of a sense key, as senseidx(5WN) defines it.
const PART_OF_SPEECH_BY_SYNSET_TYPE: Record<string, PartOfSpeech> = {
  1: 'noun',
  2: 'verb',
  3: 'adj',
  4: 'adv',
  5: 'adj',
};
// Marks slang, slurs, obscenities, trade names and plural-only forms.
const USAGE_DOMAIN_POINTER = ';u';

/** Returns the space-separated fields of each line, without the licence header. */
function readRecords(directory: string, fileName: string): string[][] {
  return readFileSync(path.join(directory, fileName), 'latin1')
    .split('\n')
    .filter(line => line !== '' && !line.startsWith(' '))
    .map(line => line.replace(/\|.*/, '').trim().split(' '));
}

function readTagCounts(
  directory: string,
  partOfSpeech: PartOfSpeech,
): Map<string, number> {
  const tagCounts = new Map<string, number>();
  for (const [senseKey = '', , count] of readRecords(
    directory,
    'cntlist.rev',
  )) {
    const [word = '', synsetType = ''] = senseKey.split(/[%:]/);
    if (PART_OF_SPEECH_BY_SYNSET_TYPE[synsetType] === partOfSpeech) {
      tagCounts.set(word, (tagCounts.get(word) ?? 0) + Number(count));
    }
  }
  return tagCounts;
}

function readLemmas(
  directory: string,
  partOfSpeech: PartOfSpeech,
): Map<string, Lemma> {
  const tagCounts = readTagCounts(directory, partOfSpeech);
  const synsetsByOffset = new Map(
    readRecords(directory, `data.${partOfSpeech}`).map(fields => [
      fields[0],
      fields,
    ]),
  );
  const lemmas = new Map<string, Lemma>();
  for (const fields of readRecords(directory, `index.${partOfSpeech}`)) {
    const [word = '', , synsetCount] = fields;
    // An index record ends with its synset offsets, the most frequent first.
    const synset = synsetsByOffset.get(fields.at(-Number(synsetCount))) ?? [];
    lemmas.set(word, {
      lexicographerFile: Number(synset[1]),
      tagCount: tagCounts.get(word) ?? 0,
      // A synset keeps the capitals that the index drops.
      isRestricted:
        !synset.includes(word) || synset.includes(USAGE_DOMAIN_POINTER),
    });
  }
  return lemmas;
}

/** Reads the WordNet 3.0 database files in `directory`; wndb(5WN) gives the format. */
export function readLexicon(directory: string): Lexicon {
  return {
    noun: readLemmas(directory, 'noun'),
    verb: readLemmas(directory, 'verb'),
    adj: readLemmas(directory, 'adj'),
    adv: readLemmas(directory, 'adv'),
  };
}

/** Returns the irregular plurals and verb forms, such as "geese" and "sung". */
export function readIrregularForms(directory: string): Set<string> {
  const records = ['noun.exc', 'verb.exc'].flatMap(fileName =>
    readRecords(directory, fileName),
  );
  return new Set(
    records
      .filter(([form, baseForm]) => form !== baseForm)
      .map(([form = '']) => form),
  );
}
