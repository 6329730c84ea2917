import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckMark, Separator, Touchable } from '../../components/ui';
import { sizes } from '../../theme';
import type { MergeCandidate } from './mergeModel';
import type { ToggleKeys } from './useSelection';

interface CandidateRowProps {
  candidate: MergeCandidate;
  isSelected: boolean;
  /** The file's last row, which the next file stands apart from. */
  isLast: boolean;
  toggleSelection: ToggleKeys;
}

export const CandidateRow = memo(function CandidateRowView({
  candidate: { key, text, context },
  isSelected,
  isLast,
  toggleSelection,
}: CandidateRowProps): ReactElement {
  return (
    <>
      <Separator />
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleSelection([key])}
        style={[styles.candidate, isLast && styles.last]}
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
  candidate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 9,
    paddingStart: sizes.pageMargin + sizes.tile + 12,
    paddingEnd: sizes.pageMargin,
  },
  last: { marginBottom: 12 },
  text: { flex: 1 },
});
