import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, useTheme, type ColorName } from '../../theme';
import { Glyph } from './Glyph';
import { CheckIcon, MinusIcon } from './icons';

interface CheckMarkProps {
  isChecked: boolean | 'mixed';
  shape?: 'circle' | 'square';
  tone?: ColorName;
}

/** The drawing of a checkbox or radio button. The control around it has the role. */
export function CheckMark({
  isChecked,
  shape = 'circle',
  tone = 'textPrimary',
}: CheckMarkProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[tone];
  return (
    <View
      style={[
        styles.mark,
        styles[shape],
        isChecked && { backgroundColor: color, borderColor: color },
      ]}
    >
      {isChecked && (
        <Glyph
          icon={isChecked === 'mixed' ? MinusIcon : CheckIcon}
          size={12}
          weight="bold"
          tone="textInverse"
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: 5 },
}));
