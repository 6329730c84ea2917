import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, Touchable } from '../../components/ui';
import { getTechnique } from '../../techniques/registry';
import { sizes, useAccent } from '../../theme';
import { HighlightedText } from './HighlightedText';
import type { SearchItem } from './searchModel';
import { createSnippet } from './textMatching';

interface SearchRowProps {
  item: SearchItem;
  terms: readonly string[];
  onPress: () => void;
}

export function SearchRow({
  item,
  terms,
  onPress,
}: SearchRowProps): ReactElement {
  const { name, icon, accent } = getTechnique(item.file.technique);
  const { color, border } = useAccent(accent);
  if (item.type === 'file') {
    return (
      <Touchable onPress={onPress} style={styles.fileRow}>
        <IconTile icon={icon} accent={accent} />
        <View style={styles.fileText}>
          <HighlightedText
            text={item.file.title}
            terms={terms}
            weight="medium"
          />
          <AppText variant="caption" tone="textTertiary">
            {name}
          </AppText>
        </View>
      </Touchable>
    );
  }
  return (
    <Touchable onPress={onPress}>
      <View style={[styles.excerpt, { borderColor: border }]}>
        {item.type === 'moreExcerpts' ? (
          <AppText variant="caption" weight="semibold" color={color}>
            {`Show ${item.hiddenCount} more`}
          </AppText>
        ) : (
          <>
            {item.excerpt.context ? (
              <AppText variant="caption" tone="textTertiary" numberOfLines={1}>
                {item.excerpt.context}
              </AppText>
            ) : null}
            <HighlightedText
              text={createSnippet(item.excerpt.text, terms)}
              terms={terms}
            />
          </>
        )}
      </View>
    </Touchable>
  );
}

const TILE_GAP = 12;
const RULE_WIDTH = 2;
/** Centres the rule under the file's tile. */
const RULE_INSET = (sizes.tile - RULE_WIDTH) / 2;

const styles = StyleSheet.create({
  fileRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_GAP,
    marginTop: 4,
    paddingVertical: 8,
    paddingHorizontal: sizes.pageMargin,
  },
  fileText: { flex: 1, alignItems: 'flex-start', gap: 1 },
  excerpt: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginStart: sizes.pageMargin + RULE_INSET,
    paddingVertical: 6,
    paddingStart: RULE_INSET + TILE_GAP,
    paddingEnd: sizes.pageMargin,
    borderStartWidth: RULE_WIDTH,
  },
});
