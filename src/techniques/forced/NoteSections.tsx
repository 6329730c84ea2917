import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Card,
  Glyph,
  SectionHeader,
} from '../../components/ui';
import { ArrowsLeftRightIcon } from '../../components/ui/icons';
import { sizes, useAccent } from '../../theme';
import { useEditor, useEntries } from '../common/editorContext';
import { EntrySlot } from '../common/EntrySlot';
import { listPairs } from './forcedModel';

export function LinksHeader(): ReactElement {
  const { canEdit } = useEditor();
  const { pairCount, linkedCount } = useEntries(entries => {
    const pairs = listPairs(entries);
    return {
      pairCount: pairs.length,
      linkedCount: pairs.filter(pair => pair.links.length > 0).length,
    };
  });
  return (
    <>
      <SectionHeader
        title="Links"
        detail={pairCount > 0 ? `${linkedCount} of ${pairCount}` : undefined}
        isFlush
      />
      {pairCount === 0 && (
        <Banner
          icon={ArrowsLeftRightIcon}
          message={
            canEdit
              ? 'Add at least two words to start linking.'
              : 'Pairs appear here once there are two words.'
          }
        />
      )}
    </>
  );
}

/** `pairKey` contains the ids of both words. */
export function PairCard({
  pairKey,
}: {
  pairKey: string;
}): ReactElement | null {
  const { color } = useAccent(useEditor().technique.accent);
  const [first, second] = useEntries(entries =>
    entries.filter(entry => pairKey.includes(entry.id)),
  );
  if (!first || !second) {
    return null;
  }
  return (
    <Card style={styles.pairCard}>
      <View style={styles.pairHeading}>
        <AppText weight="semibold" color={color} style={styles.word}>
          {first.text}
        </AppText>
        <Glyph icon={ArrowsLeftRightIcon} size={15} color={color} />
        <AppText weight="semibold" color={color} style={styles.word}>
          {second.text}
        </AppText>
      </View>
      <EntrySlot
        address={{ section: 'link', parentId: first.id, relatedId: second.id }}
        label={`Link between ${first.text} and ${second.text}`}
        placeholder="What links these two?"
        emptyText="No link yet"
        style={styles.linkText}
        captionStyle={styles.caption}
      />
    </Card>
  );
}

export function SolutionSection(): ReactElement {
  const { technique } = useEditor();
  return (
    <>
      <SectionHeader title="Solution" isFlush />
      <Card accent={technique.accent}>
        <EntrySlot
          address={{ section: 'solution' }}
          label="Solution"
          placeholder="What do the links suggest for your problem?"
          emptyText="No solution yet"
          style={styles.solutionText}
          captionStyle={styles.caption}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pairCard: { marginBottom: 8 },
  pairHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingTop: 13,
    paddingHorizontal: sizes.pageMargin,
  },
  word: { flexShrink: 1 },
  linkText: {
    minHeight: sizes.touchTarget,
    paddingTop: 8,
    paddingBottom: 14,
    paddingHorizontal: sizes.pageMargin,
  },
  caption: {
    marginTop: -8,
    paddingBottom: 12,
    paddingHorizontal: sizes.pageMargin,
  },
  solutionText: {
    minHeight: 76,
    paddingVertical: 14,
    paddingHorizontal: sizes.pageMargin,
  },
});
