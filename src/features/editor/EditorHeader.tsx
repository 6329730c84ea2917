import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Glyph } from '../../components/ui';
import { EyeIcon } from '../../components/ui/icons';
import { isOwner } from '../../domain/access';
import { createRefusal } from '../../domain/result';
import { useActions, useAppState } from '../../store/hooks';
import { selectFile } from '../../store/selectors';
import { EditableText } from '../../techniques/common/EditableText';
import {
  useEditor,
  useIsComposing,
} from '../../techniques/common/editorContext';
import { useAccent } from '../../theme';
import { RoundPanel } from '../rounds/RoundPanel';
import { FileSyncBanner } from './FileSyncStatus';

/** What stands above every technique's content. It collapses while the user types. */
export function EditorHeader(): ReactElement {
  const { canEdit } = useEditor();
  if (useIsComposing()) {
    return <View style={styles.collapsed} />;
  }
  return (
    <View style={styles.header}>
      <FileHeading />
      <FileSyncBanner />
      {!canEdit && (
        <Banner icon={EyeIcon} message={createRefusal('readOnly').message} />
      )}
      <RoundPanel />
    </View>
  );
}

function FileHeading(): ReactElement {
  const { fileId, technique } = useEditor();
  const actions = useActions();
  const { color } = useAccent(technique.accent);
  const { title, problem, canRename } = useAppState(state => {
    const file = selectFile(state, fileId);
    return {
      title: file?.title ?? '',
      problem: file?.problem ?? '',
      canRename: file !== undefined && isOwner(file),
    };
  });
  return (
    <View style={styles.heading}>
      <View style={styles.techniqueRow}>
        <Glyph icon={technique.icon} size={16} weight="duotone" color={color} />
        <AppText
          variant="caption"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={1.4}
          style={styles.techniqueName}
        >
          {technique.name}
        </AppText>
      </View>
      <EditableText
        label="Title"
        appearance={{ variant: 'title' }}
        storedText={title}
        draftKey="title"
        canEdit={canRename}
        onSave={(text, previousText) =>
          actions.updateFile(fileId, { title: text }, { title: previousText })
        }
        isRequired
        style={styles.title}
      />
      {(canRename || problem !== '') && (
        <EditableText
          label="Problem"
          placeholder="Add a problem"
          appearance={{ tone: 'textSecondary' }}
          storedText={problem}
          draftKey="problem"
          canEdit={canRename}
          onSave={(text, previousText) =>
            actions.updateFile(
              fileId,
              { problem: text },
              { problem: previousText },
            )
          }
          style={styles.problem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingBottom: 10 },
  collapsed: { height: 8 },
  heading: { paddingHorizontal: 4 },
  techniqueRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  techniqueName: { flexShrink: 1 },
  title: { paddingTop: 4, paddingBottom: 2 },
  problem: { paddingTop: 2, paddingBottom: 8 },
});
