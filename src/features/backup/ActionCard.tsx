import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile } from '../../components/ui';
import type { Icon } from '../../components/ui/icons';

interface ActionCardProps {
  icon: Icon;
  title: string;
  subtitle: string;
  message: string;
  children: ReactNode;
}

export function ActionCard({
  icon,
  title,
  subtitle,
  message,
  children,
}: ActionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <AppText role="heading" variant="bar">
            {title}
          </AppText>
          <AppText variant="caption" tone="textTertiary">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText tone="textSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
