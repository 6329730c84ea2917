import { format } from 'date-fns/format';
import { formatCount, joinDetails } from '../../components/formatting';
import { sortByScore } from '../../domain/ordering';
import type { EntrySort, VoteResult } from '../../domain/types';
import type { FileContent } from '../../techniques/types';

export interface PdfOptions {
  isSelectedOnly: boolean;
  showsScores: boolean;
  showsVotes: boolean;
}

export interface PdfSource extends FileContent {
  sort: EntrySort;
  /** Empty unless a vote has ended. */
  voteResults: readonly VoteResult[];
  exportedAt: number;
}

export interface PdfRow {
  id: string;
  number: number;
  text: string;
  /** Where a merged idea came from, and its votes. Often empty. */
  note: string;
  /** 0 for unscored, null while scores are hidden. */
  score: number | null;
  isSelected: boolean;
}

/** What both the preview and the printed HTML show. */
export interface PdfDocument {
  title: string;
  problem: string;
  summary: string;
  rows: PdfRow[];
}

export const UNSCORED_MARK = '–';

export function describeScore(score: number): string {
  return score === 0 ? 'No score' : `${score} of 5 stars`;
}

export function buildPdfDocument(
  source: PdfSource,
  options: PdfOptions,
): PdfDocument {
  const { file, entries, voteResults } = source;
  const sortedIdeas = source.sort === 'score' ? sortByScore(entries) : entries;
  const ideas = sortedIdeas.filter(
    idea => idea.selected || !options.isSelectedOnly,
  );
  const selectedCount = ideas.filter(idea => idea.selected).length;

  function describeVotes(entryId: string): string | undefined {
    const result = voteResults.find(row => row.entryId === entryId);
    return options.showsVotes && result?.voteCount
      ? formatCount(result.voteCount, 'vote')
      : undefined;
  }

  return {
    title: file.title,
    problem: file.problem,
    summary: joinDetails([
      formatCount(ideas.length, 'idea'),
      selectedCount > 0 && `${selectedCount} selected`,
      format(source.exportedAt, 'd MMMM yyyy'),
    ]),
    rows: ideas.map((idea, index) => ({
      id: idea.id,
      number: index + 1,
      text: idea.text,
      note: joinDetails([
        describeVotes(idea.id),
        idea.sourceFileTitle && `From ${idea.sourceFileTitle}`,
      ]),
      score: options.showsScores ? idea.score : null,
      isSelected: idea.selected,
    })),
  };
}
