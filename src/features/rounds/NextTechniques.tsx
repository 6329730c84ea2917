import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import {
  Card,
  IconTile,
  ListRow,
  SectionHeader,
  Separator,
} from '../../components/ui';
import { ArrowBendDownRightIcon } from '../../components/ui/icons';
import { getTechnique } from '../../techniques/registry';
import { useEditor } from '../../techniques/shared/editorContext';
import {
  describeContinuation,
  useSelectedIds,
} from '../../techniques/brainstorm/selection';
import { useNewFileSheet } from '../picker/useNewFileSheet';

const SUGGESTIONS = [
  { techniqueId: 'sixHats', title: 'Test with Six Hats' },
  { techniqueId: 'scamper', title: 'Rework with SCAMPER' },
] as const;

/** Where the winners of a vote can go next. */
export function NextTechniques(): ReactElement | null {
  const { fileId, canEdit } = useEditor();
  const navigation = useNavigation();
  const openNewFileSheet = useNewFileSheet();
  const entryIds = useSelectedIds();
  const continuation = { fileId, entryIds };
  if (entryIds.length === 0) {
    return canEdit ? (
      <SectionHeader title="Select the winners to take them further" isFlush />
    ) : null;
  }
  return (
    <>
      <SectionHeader title={describeContinuation(entryIds.length)} isFlush />
      <Card>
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
