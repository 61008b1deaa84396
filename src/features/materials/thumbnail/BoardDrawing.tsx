import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Timber } from '@/db/schema';
import { useTheme } from '@/stores/theme';

import { getBoardPaths } from './boardPaths';
import { getSpeciesColor } from './speciesColor';

/** A board in the proportions and colour of `timber`, fitted into a square of `size` dp. */
export function BoardDrawing({ timber, size }: { timber: Timber; size: number }): ReactNode {
  const { colors } = useTheme();
  const { width, height, top, side, end, grain } = getBoardPaths(timber);
  const unitsPerDp = Math.max(width, height) / size;
  const viewBox = [-unitsPerDp, -unitsPerDp, width + 2 * unitsPerDp, height + 2 * unitsPerDp];
  return (
    <Svg width={size} height={size} viewBox={viewBox.join(' ')}>
      <G
        fill={colors[getSpeciesColor(timber.species)]}
        stroke={colors.photoScrim}
        strokeOpacity={0.7}
        strokeWidth={0.75 * unitsPerDp}
        strokeLinejoin="round"
      >
        <Path d={side} />
        <Path d={end} />
        <Path d={top} />
        <Path d={grain} fill="none" strokeOpacity={0.35} />
      </G>
      <Path d={side} fill={colors.photoScrim} fillOpacity={0.4} />
      <Path d={end} fill={colors.photoScrim} fillOpacity={0.2} />
    </Svg>
  );
}
