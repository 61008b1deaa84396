import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/core/theme';
import { useTheme } from '@/stores/theme';

/** SVG paths on a 160 × 120 canvas, painted in order. `isDetail` draws a thinner line. */
export type Drawing = { path: string; fill?: ColorName; isDetail?: boolean }[];

export function LineDrawing({ drawing, width }: { drawing: Drawing; width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        {drawing.map(({ path, fill, isDetail }) => (
          <Path
            key={path}
            d={path}
            fill={fill ? colors[fill] : 'none'}
            stroke={isDetail ? colors.woodDark : colors.textSecondary}
            strokeWidth={isDetail ? 1 : 1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
