import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Glyph } from '../../components/ui';
import { FlagIcon, MapPinIcon } from '../../components/ui/icons';
import { radii, useAccent } from '../../theme';
import { useEditor } from '../common/editorContext';
import { EntrySlot } from '../common/EntrySlot';
import { SYMBOL_COLUMN_WIDTH } from '../common/NumberedEntry';

const ENDPOINTS = {
  start: {
    label: 'Start',
    icon: MapPinIcon,
    placeholder: 'Where are things now?',
  },
  end: {
    label: 'End',
    icon: FlagIcon,
    placeholder: 'Where do you want to end up?',
  },
};

export function EndpointCard({
  section,
}: {
  section: keyof typeof ENDPOINTS;
}): ReactElement {
  const { accent } = useEditor().technique;
  const { color } = useAccent(accent);
  const { label, icon, placeholder } = ENDPOINTS[section];
  return (
    <Card accent={accent} style={styles.card}>
      <View style={styles.symbolColumn}>
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Glyph icon={icon} size={14} weight="fill" tone="textInverse" />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
        <EntrySlot
          address={{ section }}
          label={label}
          placeholder={placeholder}
          emptyText="Not set yet"
          appearance={{ weight: 'medium' }}
          style={styles.text}
          captionStyle={styles.caption}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  symbolColumn: { width: SYMBOL_COLUMN_WIDTH, alignItems: 'center' },
  disc: { padding: 6, borderRadius: radii.pill },
  texts: { flex: 1, paddingTop: 12, paddingEnd: 14 },
  // The text's touch area extends under the label.
  label: { marginBottom: -11 },
  text: { paddingVertical: 12 },
  caption: { marginTop: -10, marginBottom: 10, pointerEvents: 'none' },
});
