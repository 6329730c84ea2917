import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  SectionHeader,
} from '../../components/ui';
import type { TechniqueId } from '../../domain/types';
import { getTechnique } from '../../techniques/registry';
import { sizes } from '../../theme';
import { TechniqueRow } from '../picker/TechniqueList';
import { useNewFileSheet } from '../picker/useNewFileSheet';

const EMPTY_TITLE = 'No files yet — start with a technique.';
const FIRST_TECHNIQUE_IDS: readonly TechniqueId[] = [
  'brainstorm',
  'sixHats',
  'randomWords',
];

interface NoOwnFilesProps {
  isSignedIn: boolean;
  /** Leaves the room to the files that others have shared. */
  isCompact: boolean;
}

export function NoOwnFiles({
  isSignedIn,
  isCompact,
}: NoOwnFilesProps): ReactElement {
  if (isCompact) {
    return (
      <AppText tone="textTertiary" style={styles.compact}>
        {EMPTY_TITLE}
      </AppText>
    );
  }
  return (
    <View style={styles.spacious}>
      <EmptyState
        title={EMPTY_TITLE.replace('— ', '—\n')}
        message={
          isSignedIn
            ? 'What you make here will be on all your phones.'
            : 'Everything works offline. No account needed.'
        }
      />
    </View>
  );
}

export function FirstSteps({
  isSignedIn,
}: {
  isSignedIn: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const openNewFileSheet = useNewFileSheet();
  return (
    <>
      <SectionHeader title="Good first steps" />
      {FIRST_TECHNIQUE_IDS.map(getTechnique).map(technique => (
        <TechniqueRow
          key={technique.id}
          technique={technique}
          onPress={() => openNewFileSheet(technique.id)}
        />
      ))}
      {!isSignedIn && (
        <>
          <SectionHeader title="Used Sparkfold before?" />
          <View style={styles.returning}>
            <ButtonRow>
              <Button
                label="Sign in"
                variant="secondary"
                size="small"
                fillsRow
                onPress={() => navigation.navigate('SignIn')}
              />
              <Button
                label="Restore a backup"
                variant="secondary"
                size="small"
                fillsRow
                onPress={() =>
                  navigation.navigate('Backup', { opensPicker: true })
                }
              />
            </ButtonRow>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: 4, paddingHorizontal: sizes.pageMargin },
  returning: { paddingHorizontal: sizes.pageMargin },
  spacious: { minHeight: 230 },
});
