import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CheckMark,
  Glyph,
  IconTile,
  ListRow,
  Separator,
  Touchable,
} from '../../components/ui';
import { CaretDownIcon, CaretUpIcon } from '../../components/ui/icons';
import { getTechnique } from '../../techniques/registry';
import { radii, sizes } from '../../theme';
import type { MergeCandidate, MergeSource } from './mergeModel';
import type { ToggleKeys } from './useSelection';

interface SourceRowProps {
  source: MergeSource;
  selectedCount: number;
  isExpanded: boolean;
  toggleSelection: ToggleKeys;
  toggleExpansion: ToggleKeys;
}

function describeSelection(
  { candidates, description }: MergeSource,
  selectedCount: number,
): string {
  if (candidates.length === 0) {
    return 'Nothing to merge yet';
  }
  if (selectedCount === 0) {
    return description;
  }
  return selectedCount === candidates.length && selectedCount > 1
    ? `All ${selectedCount} chosen`
    : `${selectedCount} of ${candidates.length} chosen`;
}

export const SourceRow = memo(function SourceRowView({
  source,
  selectedCount,
  isExpanded,
  toggleSelection,
  toggleExpansion,
}: SourceRowProps): ReactElement {
  const { file, candidates } = source;
  const { icon, accent } = getTechnique(file.technique);
  const subtitle = describeSelection(source, selectedCount);
  if (candidates.length === 0) {
    return (
      <ListRow
        leading={<IconTile icon={icon} />}
        title={file.title}
        subtitle={subtitle}
        tone="textTertiary"
      />
    );
  }
  const isChecked =
    selectedCount > 0 && (selectedCount === candidates.length || 'mixed');
  return (
    <ListRow
      leading={<IconTile icon={icon} accent={accent} />}
      title={file.title}
      subtitle={subtitle}
      aria-expanded={isExpanded}
      onPress={() => toggleExpansion([file.id])}
      trailing={
        <Glyph
          icon={isExpanded ? CaretUpIcon : CaretDownIcon}
          size={16}
          tone="textTertiary"
        />
      }
      accessory={
        <Touchable
          role="checkbox"
          aria-label={`All of ${file.title}`}
          aria-checked={isChecked}
          onPress={() => toggleSelection(candidates.map(({ key }) => key))}
          style={styles.fileCheckbox}
        >
          <CheckMark shape="square" isChecked={isChecked} />
        </Touchable>
      }
    />
  );
});

interface CandidateRowProps {
  candidate: MergeCandidate;
  isSelected: boolean;
  toggleSelection: ToggleKeys;
}

export const CandidateRow = memo(function CandidateRowView({
  candidate: { key, text, context },
  isSelected,
  toggleSelection,
}: CandidateRowProps): ReactElement {
  return (
    <>
      <Separator />
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleSelection([key])}
        style={styles.candidate}
      >
        <View style={styles.text}>
          {context ? (
            <AppText variant="caption" tone="textTertiary" numberOfLines={1}>
              {context}
            </AppText>
          ) : null}
          <AppText
            tone={isSelected ? 'textPrimary' : 'textSecondary'}
            numberOfLines={4}
          >
            {text}
          </AppText>
        </View>
        <CheckMark shape="square" isChecked={isSelected} />
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  fileCheckbox: {
    width: sizes.touchTarget,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    // Aligns the mark with those of the rows below.
    marginEnd: -2,
    borderRadius: radii.control,
  },
  candidate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 9,
    paddingStart: sizes.pageMargin + sizes.tile + 12,
    paddingEnd: sizes.pageMargin,
  },
  text: { flex: 1 },
});
