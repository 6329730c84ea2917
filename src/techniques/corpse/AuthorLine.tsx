import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../components/formatting';
import { AppText, Avatar } from '../../components/ui';
import type { AuthorIdentity } from './useAuthorIdentity';

interface AuthorLineProps {
  author: AuthorIdentity | null;
  detail?: string;
}

export function AuthorLine({ author, detail }: AuthorLineProps): ReactElement {
  return (
    <View style={styles.row}>
      {author && <Avatar name={author.name} accent={author.accent} />}
      <AppText variant="caption" tone="textTertiary" style={styles.text}>
        {joinDetails([author?.label, detail])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
