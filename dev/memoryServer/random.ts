const HEXADECIMAL_DIGITS = '0123456789abcdef';
const LEHMER_MODULUS = 2 ** 31 - 1;
const LEHMER_MULTIPLIER = 48_271;

/** Predictable by design: this server only ever holds test data. */
export interface Random {
  createString(alphabet: string, length: number): string;
  createUuid(): string;
}

/** Without `seed`, the values differ on each run. */
export function createRandom(seed?: number): Random {
  const getFraction = seed === undefined ? Math.random : createSequence(seed);

  function createString(alphabet: string, length: number): string {
    return Array.from(
      { length },
      () => alphabet[Math.floor(getFraction() * alphabet.length)],
    ).join('');
  }

  return {
    createString,
    createUuid: () =>
      [8, 4, 4, 4, 12]
        .map(length => createString(HEXADECIMAL_DIGITS, length))
        .join('-'),
  };
}

function createSequence(seed: number): () => number {
  let value = (Math.abs(Math.trunc(seed)) % (LEHMER_MODULUS - 1)) + 1;
  return () => {
    value = (value * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return value / LEHMER_MODULUS;
  };
}
