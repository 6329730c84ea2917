import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, sizes } from '../../theme';

export function Separator(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  line: {
    height: 1,
    marginHorizontal: sizes.pageMargin,
    backgroundColor: colors.separator,
  },
}));
