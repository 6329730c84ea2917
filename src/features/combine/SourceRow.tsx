import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  CheckMark,
  Glyph,
  IconTile,
  ListRow,
  Touchable,
} from '../../components/ui';
import { CaretDownIcon, CaretUpIcon } from '../../components/ui/icons';
import { getTechnique } from '../../techniques/registry';
import { radii, sizes } from '../../theme';
import type { MergeSource } from './mergeModel';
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
});
