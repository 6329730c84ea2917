import { attributes } from '../../src/techniques/attributes';
import { formatDocument } from '../../src/techniques/common/markdown';
import { qa } from '../../src/techniques/qa';
import { scamper } from '../../src/techniques/scamper';
import { sixHats } from '../../src/techniques/sixHats';
import { transformation } from '../../src/techniques/transformation';
import type { FileContent, Technique } from '../../src/techniques/types';
import { createFileContent, formatExcerpts } from './fileContent';

function formatBody(technique: Technique, content: FileContent) {
  return formatDocument(content.file, technique.formatMarkdown(content))
    .replace('# Title', '')
    .trim();
}

function filterBySections(content: FileContent, ...sections: string[]) {
  const entries = content.entries.filter(({ section }) =>
    sections.includes(section!),
  );
  return { ...content, entries };
}

describe('Six Thinking Hats', () => {
  const content = createFileContent('sixHats', [
    { section: 'blue', text: 'Try it' },
    { section: 'white', text: '*900* people' },
  ]);

  test('excerpts follow the order of the hats, and name them', () => {
    expect(formatExcerpts(sixHats.listExcerpts(content))).toEqual([
      'White · Facts: *900* people',
      'Blue · Next steps: Try it',
    ]);
  });

  test('the results are the blue notes', () => {
    expect(sixHats.listResults(content)).toMatchObject([{ text: 'Try it' }]);
  });

  test('without a blue note, the results are all notes', () => {
    const results = sixHats.listResults(filterBySections(content, 'white'));

    expect(results).toMatchObject([{ text: '*900* people' }]);
  });

  test('Markdown lists the escaped notes under each hat that has any', () => {
    expect(formatBody(sixHats, content)).toBe(
      '## White · Facts\n\n- \\*900\\* people\n\n## Blue · Next steps\n\n- Try it',
    );
  });
});

describe('SCAMPER', () => {
  test('excerpts name their letter in full', () => {
    const content = createFileContent('scamper', [
      { section: 'P', text: 'Bookmark' },
      { section: 'S', text: 'Buttons' },
    ]);

    expect(formatExcerpts(scamper.listExcerpts(content))).toEqual([
      'Substitute: Buttons',
      'Put to other use: Bookmark',
    ]);
  });
});

describe('Attributes and improvements', () => {
  const content = createFileContent('attributes', [
    { section: 'part', text: 'Lid' },
    { section: 'part', text: 'Sleeve' },
    { section: 'improvement', parentId: 'Lid', text: 'Hinge it' },
  ]);

  test('the size counts parts only', () => {
    expect(attributes.describeSize(content)).toBe('2 parts');
  });

  test('an improvement’s excerpt follows its part, and names it', () => {
    expect(formatExcerpts(attributes.listExcerpts(content))).toEqual([
      'Lid',
      'Lid: Hinge it',
      'Sleeve',
    ]);
  });

  test('the results are the improvements', () => {
    expect(formatExcerpts(attributes.listResults(content))).toEqual([
      'Lid: Hinge it',
    ]);
  });

  test('without an improvement, the results are the parts', () => {
    const results = attributes.listResults(filterBySections(content, 'part'));

    expect(formatExcerpts(results)).toEqual(['Lid', 'Sleeve']);
  });

  test('Markdown numbers the parts and lists their improvements', () => {
    expect(formatBody(attributes, content)).toBe(
      '## 1. Lid\n\n- Hinge it\n\n## 2. Sleeve',
    );
  });
});

describe('Questions and Answers', () => {
  const content = createFileContent('qa', [
    { section: 'question', text: 'Who?' },
    { section: 'question', text: 'When?', resolved: true },
    { section: 'answer', parentId: 'Who?', text: 'Commuters' },
    { section: 'answer', parentId: 'When?', text: 'October' },
  ]);

  test('the results put answers to resolved questions first', () => {
    expect(formatExcerpts(qa.listResults(content))).toEqual([
      'When?: October',
      'Who?: Commuters',
    ]);
  });

  test('an answer to an erased question has no context', () => {
    const erasedContent = createFileContent('qa', [
      { section: 'question', text: '' },
      { section: 'answer', parentId: '', text: 'October' },
    ]);

    expect(qa.listExcerpts(erasedContent)).toEqual([
      { entryId: 'October', text: 'October' },
    ]);
  });

  test('Markdown ticks resolved questions', () => {
    expect(formatBody(qa, content)).toBe(
      '## Who?\n\nCommuters\n\n## When? ✓\n\nOctober',
    );
  });
});

describe('Transformation', () => {
  const content = createFileContent('transformation', [
    { section: 'end', text: 'Garden' },
    { section: 'start', text: 'Yard' },
    { section: 'stage', text: 'Clear' },
    { section: 'stage', text: 'Plant' },
  ]);

  test('excerpts run from the start through the stages to the end', () => {
    expect(formatExcerpts(transformation.listExcerpts(content))).toEqual([
      'Start: Yard',
      'Stage 1: Clear',
      'Stage 2: Plant',
      'End: Garden',
    ]);
  });

  test('the results are the stages', () => {
    expect(transformation.listResults(content)).toMatchObject([
      { text: 'Clear' },
      { text: 'Plant' },
    ]);
  });

  test('Markdown numbers the stages between the start and the end', () => {
    expect(formatBody(transformation, content)).toBe(
      '**Start:** Yard\n\n1. Clear\n2. Plant\n\n**End:** Garden',
    );
  });
});
