import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../../theme';
import { useEditor } from '../common/editorContext';
import { SYMBOL_COLUMN_WIDTH } from '../common/NumberedEntry';

/** The line from one card's symbol down to the next card's. */
export function Connector(): ReactElement {
  const { border } = useAccent(useEditor().technique.accent);
  return <View style={[styles.line, { backgroundColor: border }]} />;
}

const styles = StyleSheet.create({
  line: { width: 2, height: 14, marginStart: SYMBOL_COLUMN_WIDTH / 2 },
});
