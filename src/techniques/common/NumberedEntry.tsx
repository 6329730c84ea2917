import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DragHandle,
  NumberBadge,
  type TextAppearance,
} from '../../components/ui';
import type { Entry } from '../../domain/types';
import type { Accent } from '../../theme';
import { CaptionedEntry } from './CaptionedEntry';
import { useEditor } from './editorContext';

interface NumberedEntryProps {
  entry: Entry;
  index: number;
  label: string;
  appearance?: TextAppearance;
  /** The number's colour. Defaults to the technique's. */
  accent?: Accent;
}

/** The width of the column that holds a row's number or icon. */
export const SYMBOL_COLUMN_WIDTH = 50;

/** A part, stage or segment: its number, its text and, if it can move, its drag handle. */
export function NumberedEntry({
  index,
  accent,
  ...entryProps
}: NumberedEntryProps): ReactElement {
  const { technique } = useEditor();
  return (
    <View style={styles.row}>
      <View style={styles.number}>
        <NumberBadge value={index + 1} accent={accent ?? technique.accent} />
      </View>
      <CaptionedEntry {...entryProps} />
      <DragHandle label={entryProps.entry.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 2 },
  number: { width: SYMBOL_COLUMN_WIDTH, alignItems: 'center', paddingTop: 9.5 },
});
