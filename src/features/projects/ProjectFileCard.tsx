import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Glyph, IconTile, Touchable } from '../../components/ui';
import { CaretRightIcon } from '../../components/ui/icons';
import type { IdeaFile } from '../../domain/types';
import { getTechnique } from '../../techniques/registry';
import type { FileContent } from '../../techniques/types';
import { radii, useAccent } from '../../theme';
import { useFileActions } from '../home/useFileActions';
import { summarizeResults } from './projectModel';

interface ProjectFileCardProps extends FileContent {
  onOpenMenu: (file: IdeaFile) => void;
}

export const ProjectFileCard = memo(function ProjectFileCardView({
  onOpenMenu,
  ...content
}: ProjectFileCardProps): ReactElement {
  const { file } = content;
  const technique = getTechnique(file.technique);
  const { color, border } = useAccent(technique.accent);
  const { openFile } = useFileActions(file);
  const summary = summarizeResults(content);
  return (
    <Card>
      <Touchable
        onPress={openFile}
        onLongPress={() => onOpenMenu(file)}
        style={styles.content}
      >
        <View style={styles.heading}>
          <IconTile icon={technique.icon} accent={technique.accent} />
          <View style={styles.text}>
            <AppText weight="medium" numberOfLines={2}>
              {file.title}
            </AppText>
            <AppText variant="caption" tone="textTertiary">
              {`${technique.name} · ${technique.describeSize(content)}`}
            </AppText>
          </View>
          <Glyph icon={CaretRightIcon} size={16} tone="textTertiary" />
        </View>
        <View style={styles.result}>
          <View
            style={[styles.rule, { backgroundColor: summary ? color : border }]}
          />
          <AppText
            tone={summary ? 'textSecondary' : 'textTertiary'}
            numberOfLines={3}
            style={styles.text}
          >
            {summary || 'No result yet'}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: 10, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  result: { flexDirection: 'row', gap: 10 },
  rule: { width: 2.5, borderRadius: radii.pill },
});
