import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryCaption } from './EntryCaption';
import { EntryText } from './EntryText';

type CaptionedEntryProps = Omit<ComponentProps<typeof EntryText>, 'style'>;

/** An entry's editable text above its caption. It takes the free width of a row. */
export function CaptionedEntry(props: CaptionedEntryProps): ReactElement {
  return (
    <View style={styles.container}>
      <EntryText {...props} style={styles.text} />
      <EntryCaption entry={props.entry} style={styles.caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  text: { paddingVertical: 12, paddingEnd: 14 },
  caption: { marginTop: -10, marginBottom: 10, pointerEvents: 'none' },
});
