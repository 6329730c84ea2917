import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, ListRow, SectionHeader } from '../../components/ui';
import { MinusCircleIcon } from '../../components/ui/icons';
import { LIMITS } from '../../domain/limits';
import { useAppState } from '../../store/hooks';
import { selectOwnFileCount } from '../../store/selectors';
import { sizes } from '../../theme';
import { EDITION_LIMITS } from '../help/appTips';
import { FileCounter } from '../home/FileCounter';

export function EditionSection(): ReactElement {
  const navigation = useNavigation();
  const fileCount = useAppState(selectOwnFileCount);
  return (
    <>
      <SectionHeader
        title="Basic edition"
        trailing={<FileCounter fileCount={fileCount} />}
      />
      {fileCount >= LIMITS.fileCount && (
        <ListRow
          title="Make room"
          subtitle="Your files stay, but you can’t add another yet"
          icon={MinusCircleIcon}
          hasChevron
          onPress={() => navigation.navigate('MakeRoom')}
        />
      )}
      <AppText variant="caption" tone="textTertiary" style={styles.limits}>
        {EDITION_LIMITS}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  limits: { paddingBottom: 4, paddingHorizontal: sizes.pageMargin },
});
