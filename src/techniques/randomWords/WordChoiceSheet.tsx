import { Fragment, useState, type ReactElement } from 'react';
import { joinDetails } from '../../components/formatting';
import { SheetTitle, useOverlay } from '../../components/overlay';
import {
  Button,
  Chip,
  ChipGroup,
  ScreenFooter,
  ScrollBody,
  SectionHeader,
} from '../../components/ui';
import type { Entry } from '../../domain/types';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';

export interface WordGroup {
  id: string;
  title?: string;
  words: readonly Entry[];
}

interface WordChoiceSheetProps {
  title: string;
  groups: readonly WordGroup[];
  minCount: number;
  maxCount: number;
  confirmLabel: string;
  /** Receives the words in the order in which they were chosen. */
  onConfirm: (words: Entry[]) => void;
}

function formatRange(minCount: number, maxCount: number): string {
  if (minCount === maxCount) {
    return String(maxCount);
  }
  return minCount === 1 ? `up to ${maxCount}` : `${minCount} to ${maxCount}`;
}

export function WordChoiceSheet({
  title,
  groups,
  minCount,
  maxCount,
  confirmLabel,
  onConfirm,
}: WordChoiceSheetProps): ReactElement {
  const { closeSheet } = useOverlay();
  const [chosenWords, setChosenWords] = useState<Entry[]>([]);
  const isFull = chosenWords.length >= maxCount;
  const message = joinDetails([
    `Choose ${formatRange(minCount, maxCount)}`,
    chosenWords.length > 0 && `${chosenWords.length} chosen`,
  ]);

  function toggleWord(word: Entry): void {
    setChosenWords(words =>
      words.includes(word)
        ? words.filter(other => other !== word)
        : [...words, word].slice(0, maxCount),
    );
  }

  const confirmChoice = useSingleSuccess(() => {
    closeSheet();
    onConfirm(chosenWords);
    return true;
  });

  return (
    <>
      <SheetTitle title={title} message={message} />
      <ScrollBody hasMargin>
        {groups.map((group, index) => (
          <Fragment key={group.id}>
            {group.title ? (
              <SectionHeader
                title={group.title}
                isFlush
                isFirst={index === 0}
              />
            ) : null}
            <ChipGroup>
              {group.words.map(word => (
                <Chip
                  key={word.id}
                  label={word.text}
                  isChecked={chosenWords.includes(word)}
                  disabled={isFull && !chosenWords.includes(word)}
                  onPress={() => toggleWord(word)}
                />
              ))}
            </ChipGroup>
          </Fragment>
        ))}
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={confirmLabel}
          disabled={chosenWords.length < minCount}
          onPress={confirmChoice}
        />
      </ScreenFooter>
    </>
  );
}
