import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  ListRow,
  SectionHeader,
  Separator,
} from '../../components/ui';
import { ArrowBendDownRightIcon } from '../../components/ui/icons';
import {
  describeContinuation,
  useSelectedIds,
} from '../../techniques/brainstorm/selection';
import { useEditor } from '../../techniques/common/editorContext';
import { getTechnique } from '../../techniques/registry';
import { useNewFileSheet } from '../picker/useNewFileSheet';
import { useIsFileOwner } from './useRound';

const SUGGESTIONS = [
  { techniqueId: 'sixHats', title: 'Test with Six Hats' },
  { techniqueId: 'scamper', title: 'Rework with SCAMPER' },
] as const;

/** Offers to continue the selected ideas of a vote in another technique. */
export function NextTechniques(): ReactElement {
  const { fileId } = useEditor();
  const isFileOwner = useIsFileOwner();
  const navigation = useNavigation();
  const openNewFileSheet = useNewFileSheet();
  const entryIds = useSelectedIds();
  const continuation = { fileId, entryIds };
  if (!isFileOwner) {
    return (
      <AppText variant="caption" tone="textTertiary" style={styles.hint}>
        If the owner takes these further with you, you’ll get a message here.
      </AppText>
    );
  }
  if (entryIds.length === 0) {
    return (
      <AppText variant="caption" tone="textTertiary" style={styles.hint}>
        Select the winners to take them further.
      </AppText>
    );
  }
  return (
    <>
      <SectionHeader title={describeContinuation(entryIds.length)} isFlush />
      <Card style={styles.card}>
        {SUGGESTIONS.map(({ techniqueId, title }) => {
          const { icon, accent, summary } = getTechnique(techniqueId);
          return (
            <Fragment key={techniqueId}>
              <ListRow
                leading={<IconTile icon={icon} accent={accent} />}
                title={title}
                subtitle={summary}
                hasChevron
                onPress={() => openNewFileSheet(techniqueId, { continuation })}
              />
              <Separator />
            </Fragment>
          );
        })}
        <ListRow
          leading={<IconTile icon={ArrowBendDownRightIcon} />}
          title="Another technique"
          hasChevron
          onPress={() =>
            navigation.navigate('TechniquePicker', { continuation })
          }
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
  hint: { padding: 8, textAlign: 'center' },
});
