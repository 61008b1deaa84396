import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { HardwareCategory } from '@/core/records/hardware';
import { useTheme } from '@/stores/theme';

import { HARDWARE_SHAPES } from './hardwareShapes';

/** A typical item of `category`, in a square of `size` dp. */
export function HardwareDrawing({
  category,
  size,
}: {
  category: HardwareCategory;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {HARDWARE_SHAPES[category].map(({ path, fill }) => (
        <Path
          key={path}
          d={path}
          fill={fill ? colors[fill] : 'none'}
          stroke={colors.photoScrim}
          strokeWidth={0.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
