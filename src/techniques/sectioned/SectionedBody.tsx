import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/ui';
import { ArrowDownIcon } from '../../components/ui/icons';
import { ComposerHeader } from '../common/ComposerHeader';
import { useEntries } from '../common/editorContext';
import { EditorList } from '../common/EditorList';
import { EntryComposer } from '../common/EntryComposer';
import { useComposerTarget } from '../common/useComposerTarget';
import { usePromptCard } from '../prompts/usePromptCard';
import { NoteRow } from './NoteRow';
import {
  getDraftKey,
  getFooterKey,
  getHeadingKey,
  listRowKeys,
} from './rowKeys';
import { SectionFooter } from './SectionFooter';
import { SectionHeading } from './SectionHeading';
import { SectionStrip } from './SectionStrip';
import type { Section } from './types';

interface SectionedBodyProps {
  sections: readonly Section[];
  /** What to do first. It shows while the file has no notes. */
  introduction: string;
}

/** The editor of a technique that keeps notes under fixed sections. */
export function SectionedBody({
  sections,
  introduction,
}: SectionedBodyProps): ReactElement {
  const rowKeys = useEntries(entries => listRowKeys(sections, entries));
  const { targetId, selectTarget, clearTarget, inputRef, listRef } =
    useComposerTarget({
      targetIds: sections.map(({ id }) => id),
      getDraftKey,
      getRowKey: getFooterKey,
    });
  const targetIndex = sections.findIndex(({ id }) => id === targetId);
  const target = sections[targetIndex];
  const nextSection = sections[targetIndex + 1];
  const promptCardProps = usePromptCard(target?.prompts);

  const renderRow = useCallback(
    (rowKey: string) => {
      for (const section of sections) {
        if (rowKey === getHeadingKey(section.id)) {
          return <SectionHeading section={section} />;
        }
        if (rowKey === getFooterKey(section.id)) {
          return (
            <SectionFooter
              section={section}
              isComposerOpen={section.id === targetId}
              onAdd={selectTarget}
            />
          );
        }
      }
      return <NoteRow entryId={rowKey} sections={sections} />;
    },
    [sections, selectTarget, targetId],
  );

  return (
    <>
      <EditorList
        ref={listRef}
        rowKeys={rowKeys}
        renderRow={renderRow}
        anchorsScrollPosition
        toolbar={
          <SectionStrip
            sections={sections}
            introduction={introduction}
            onSelect={id =>
              listRef.current?.scrollToRow(getHeadingKey(id), 'top')
            }
          />
        }
      />
      {target && (
        <EntryComposer
          {...promptCardProps}
          ref={inputRef}
          label="Add a note"
          draftKey={getDraftKey(target.id)}
          target={{ section: target.id }}
          header={
            <ComposerHeader
              symbol={target.renderSymbol(26)}
              title={target.title}
              onClose={clearTarget}
              action={
                nextSection && (
                  <Button
                    variant="plain"
                    size="small"
                    icon={ArrowDownIcon}
                    label="Next"
                    accessibilityLabel={`Next: ${nextSection.name}`}
                    onPress={() => selectTarget(nextSection.id)}
                  />
                )
              }
            />
          }
        />
      )}
    </>
  );
}
