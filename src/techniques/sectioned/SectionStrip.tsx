import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import { AppText, Touchable } from '../../components/ui';
import { radii, sizes } from '../../theme';
import { useEditor, useEntries } from '../common/editorContext';
import { filterBySection } from '../common/entryQueries';
import type { Section } from './types';

interface SectionStripProps {
  sections: readonly Section[];
  /** What to do first. It shows while the file has no notes. */
  introduction: string;
  onSelect: (sectionId: string) => void;
}

export function SectionStrip({
  sections,
  introduction,
  onSelect,
}: SectionStripProps): ReactElement {
  const { canEdit } = useEditor();
  const noteCounts = useEntries(entries =>
    sections.map(({ id }) => filterBySection(entries, id).length),
  );
  return (
    <View style={styles.container}>
      <View style={styles.strip}>
        {sections.map(({ id, name, renderProgress }, index) => {
          const noteCount = noteCounts[index] ?? 0;
          return (
            <Touchable
              key={id}
              aria-label={`${name}, ${formatCount(noteCount, 'note')}`}
              accessibilityHint="Scrolls to this section"
              onPress={() => onSelect(id)}
              style={styles.button}
            >
              {renderProgress(noteCount)}
            </Touchable>
          );
        })}
      </View>
      {canEdit && noteCounts.every(noteCount => noteCount === 0) && (
        <AppText variant="caption" tone="textSecondary" style={styles.hint}>
          {introduction}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingBottom: 12 },
  strip: { flexDirection: 'row', marginHorizontal: -4 },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  hint: { paddingHorizontal: 4 },
});
