import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmptyState, SegmentedControl } from '../../components/ui';
import { useEditor, useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { EntryComposer } from '../common/EntryComposer';
import { ListToolbar } from '../common/ListToolbar';
import { QuestionCard } from './QuestionCard';
import { listQuestions, QUESTION_DRAFT_KEY } from './questions';
import { QuestionStarters } from './QuestionStarters';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
] as const;

function renderQuestion(questionId: string): ReactElement {
  return <QuestionCard questionId={questionId} />;
}

export function QaBody(): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [filter, setFilter] = useState<'all' | 'open'>('all');
  const displayedIds = useEntries(entries =>
    listQuestions(entries)
      .filter(question => filter === 'all' || !question.resolved)
      .map(({ id }) => id),
  );
  const { questionCount, resolvedCount } = useEntries(entries => {
    const questions = listQuestions(entries);
    return {
      questionCount: questions.length,
      resolvedCount: questions.filter(({ resolved }) => resolved).length,
    };
  });

  return (
    <>
      <EditorList
        rowKeys={displayedIds}
        renderRow={renderQuestion}
        initialRowCount={4}
        anchorsScrollPosition
        toolbar={
          questionCount > 0 && (
            <ListToolbar
              summary={`${resolvedCount} of ${questionCount} resolved`}
            >
              <SegmentedControl
                label="Show"
                options={FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
                isCompact
              />
            </ListToolbar>
          )
        }
        emptyState={<NoQuestions isFiltered={questionCount > 0} />}
      />
      <EntryComposer
        ref={inputRef}
        label="Ask a question"
        draftKey={QUESTION_DRAFT_KEY}
        target={{ section: 'question' }}
        accessory={
          <QuestionStarters onApply={() => inputRef.current?.focus()} />
        }
      />
    </>
  );
}

function NoQuestions({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { canEdit } = useEditor();
  if (isFiltered) {
    return (
      <EmptyState
        title="Every question is resolved"
        message="Choose All to read the answers."
      />
    );
  }
  return (
    <EmptyState
      title="No questions yet"
      message={
        canEdit
          ? 'What don’t you know about this problem? Ask everything first, and answer later.'
          : 'Questions and their answers appear here as they are added.'
      }
    />
  );
}
