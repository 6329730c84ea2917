import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '../../components/ui';
import { sizes } from '../../theme';

export function SignInCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          Your ideas on every phone
        </AppText>
        <AppText tone="textSecondary">
          Sign in to keep your files in the cloud and write with other people.
        </AppText>
      </View>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 16,
    marginTop: 8,
    marginHorizontal: sizes.pageMargin,
    padding: 16,
  },
  text: { gap: 4 },
});
