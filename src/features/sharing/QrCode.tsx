import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radii, themes } from '../../theme';

const QUIET_ZONE_MODULES = 4;

// Many scanners can't read light on dark, so both themes use the light colours.
const { background, outline, textPrimary } = themes.light.colors;

interface QrCodeProps {
  text: string;
  size: number;
}

export const QrCode = memo(function QrCodeView({
  text,
  size,
}: QrCodeProps): ReactElement {
  const matrix = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const path = matrix.data
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return (
    <View accessible role="img" aria-label="QR code" style={styles.frame}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${matrix.size} ${matrix.size}`}
      >
        <Path d={path} fill={textPrimary} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    backgroundColor: background,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: radii.control,
  },
});
