import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SegmentedControl, TextField } from '../../components/ui';
import { radii, useAccent, useTheme } from '../../theme';
import { useComposerFocusProps, useEditor } from '../common/editorContext';
import { GENERATED_WORD_COUNT } from './generation';
import type { WordGenerator } from './useWordGenerator';

const MODE_OPTIONS = [
  { value: 'fromWord', label: 'From word' },
  { value: 'randomCharacters', label: 'Random characters' },
] as const;

export function GeneratorControls({
  generator,
}: {
  generator: WordGenerator;
}): ReactElement {
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={generator.mode}
        onChange={generator.changeMode}
      />
      {generator.mode === 'fromWord' ? (
        <SeedField generator={generator} />
      ) : (
        <LetterTiles
          letters={generator.generatedWords.map(({ matchedText }) =>
            matchedText.toUpperCase(),
          )}
        />
      )}
    </View>
  );
}

function SeedField({ generator }: { generator: WordGenerator }): ReactElement {
  const focusProps = useComposerFocusProps();
  return (
    <TextField
      {...focusProps}
      label="Starting word"
      placeholder="Type a word to start from"
      isLabelHidden
      value={generator.seedText}
      onChangeText={generator.setSeedText}
      onSubmitEditing={generator.generateWords}
      autoCapitalize="none"
      enterKeyHint="go"
    />
  );
}

function LetterTiles({
  letters,
}: {
  letters: readonly string[];
}): ReactElement {
  const { colors } = useTheme();
  const { color, fill } = useAccent(useEditor().technique.accent);
  const hasLetters = letters.length > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={
        hasLetters
          ? `Letters drawn: ${letters.join(', ')}`
          : 'No letters drawn yet'
      }
      style={styles.tiles}
    >
      {Array.from({ length: GENERATED_WORD_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            { backgroundColor: hasLetters ? fill : colors.controlFill },
          ]}
        >
          <AppText
            variant="heading"
            color={hasLetters ? color : colors.textTertiary}
          >
            {letters[index] ?? '?'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingBottom: 14 },
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
