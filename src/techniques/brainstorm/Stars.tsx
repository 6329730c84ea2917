import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Colors } from '../../theme';
import { SCORES } from './scores';

interface StarsProps {
  score: number;
  colors: Colors;
  /** The width of each star's cell. */
  cellWidth: number;
}

/** Five cells side by side, each 32 wide. */
const STARS_VIEW_BOX = '0 0 160 20';

const STAR_OUTLINE =
  'l2.4 5.2 5.6.6-4.2 3.8 1.2 5.6-5-2.9-5 2.9 1.2-5.6-4.2-3.8 5.6-.6z';

/** SVG path data for the stars of `score`, and for the rest. */
function getStarPaths(score: number): { filled: string; empty: string } {
  const paths = SCORES.map(value => `M${value * 32 - 16} 2.2${STAR_OUTLINE}`);
  return {
    filled: paths.slice(0, score).join(''),
    empty: paths.slice(score).join(''),
  };
}

/** One drawing for all five stars: an icon for each is about 20 native views a row. */
export function Stars({ score, colors, cellWidth }: StarsProps): ReactElement {
  const { filled, empty } = getStarPaths(score);
  return (
    <Svg
      aria-hidden
      viewBox={STARS_VIEW_BOX}
      width={cellWidth * SCORES.length}
      height={(cellWidth * 20) / 32}
      strokeLinejoin="round"
    >
      <Path
        d={filled}
        fill={colors.star}
        stroke={colors.star}
        strokeWidth={1.6}
      />
      <Path d={empty} fill="none" stroke={colors.textTertiary} />
    </Svg>
  );
}
