import version1 from './fixtures/version1.json';

export const FIXTURE_TEXT = JSON.stringify(version1, null, 2);

/** The version 1 fixture with the value at a dotted `path` replaced. */
export function editFixture(path: string, value: unknown): string {
  const document = JSON.parse(FIXTURE_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], document)[lastKey] = value;
  return JSON.stringify(document);
}
