import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, statusAccents, useAccent } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Glyph } from './Glyph';
import type { Icon } from './icons';

interface BannerProps {
  message: string;
  title?: string;
  icon?: Icon;
  severity?: 'neutral' | 'danger' | 'warning' | 'success';
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  icon,
  severity = 'neutral',
  action,
}: BannerProps): ReactElement {
  const { color, fill } = useAccent(statusAccents[severity]);
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      {icon && <Glyph icon={icon} size={18} color={color} />}
      <View aria-live="polite" style={styles.text}>
        {title ? <AppText weight="medium">{title}</AppText> : null}
        <AppText variant="caption" tone="textSecondary">
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
