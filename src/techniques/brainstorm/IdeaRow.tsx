import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  CheckMark,
  DragHandle,
  Glyph,
  Separator,
  Touchable,
} from '../../components/ui';
import { EyeSlashIcon } from '../../components/ui/icons';
import { radii, sizes } from '../../theme';
import { useEditor, useEntry } from '../common/editorContext';
import { EntryCaption } from '../common/EntryCaption';
import { EntryText } from '../common/EntryText';
import { useEntryActions } from '../common/useEntryActions';
import { StarRating } from './StarRating';

interface IdeaRowProps {
  entryId: string;
  /** Draws the idea as this line of the compact list that shows while typing and in a silent round. */
  compactIndex?: number;
  isLast?: boolean;
  isPrivate: boolean;
  /** Called on each touch, so that the list keeps its order for a moment. */
  onInteraction: () => void;
}

export const IdeaRow = memo(function IdeaRowView({
  entryId,
  compactIndex,
  isLast = false,
  isPrivate,
  onInteraction,
}: IdeaRowProps): ReactElement | null {
  const { technique, canEdit } = useEditor();
  const { updateEntry } = useEntryActions();
  const idea = useEntry(entryId);
  if (!idea) {
    return null;
  }

  function changeScore(score: number): void {
    onInteraction();
    updateEntry(entryId, { score });
  }

  const isCompact = compactIndex !== undefined;
  return (
    <Card
      role="group"
      aria-label={idea.text}
      accent={idea.selected && !isCompact ? technique.accent : undefined}
      hasTopEdge={!isCompact || compactIndex === 0}
      hasBottomEdge={!isCompact || isLast}
      onTouchStart={onInteraction}
      style={!isCompact && styles.card}
    >
      <View style={styles.mainRow}>
        {isCompact ? (
          <View style={styles.leading}>
            {isPrivate ? (
              <Glyph icon={EyeSlashIcon} size={18} tone="textTertiary" />
            ) : (
              <AppText
                variant="caption"
                tone="textTertiary"
                maxFontSizeMultiplier={1.3}
              >
                {compactIndex + 1}
              </AppText>
            )}
          </View>
        ) : (
          <SelectionCheckbox
            entryId={entryId}
            text={idea.text}
            isSelected={idea.selected}
          />
        )}
        <EntryText
          entry={idea}
          label="Idea"
          appearance={{ weight: 'medium' }}
          style={styles.text}
        />
        {!isCompact && <DragHandle label={idea.text} />}
      </View>
      {isCompact ? (
        !isLast && <Separator />
      ) : (
        <View style={styles.scoreRow}>
          <StarRating
            label={`Score for ${idea.text}`}
            score={idea.score}
            onChange={canEdit ? changeScore : undefined}
          />
          <EntryCaption entry={idea} style={styles.caption} />
        </View>
      )}
    </Card>
  );
});

interface SelectionCheckboxProps {
  entryId: string;
  text: string;
  isSelected: boolean;
}

const SelectionCheckbox = memo(function SelectionCheckboxView({
  entryId,
  text,
  isSelected,
}: SelectionCheckboxProps): ReactElement {
  const { canEdit } = useEditor();
  const { updateEntry } = useEntryActions();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Select ${text}`}
      aria-checked={isSelected}
      disabled={!canEdit}
      onPress={() => updateEntry(entryId, { selected: !isSelected })}
      style={styles.leading}
    >
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 8, paddingTop: 2 },
  mainRow: { flexDirection: 'row', alignItems: 'flex-start' },
  leading: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginStart: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1, paddingVertical: 11.5, paddingEnd: 12 },
  scoreRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: -11,
    paddingStart: 40,
    paddingEnd: sizes.pageMargin,
  },
  caption: { flex: 1, textAlign: 'right' },
});
