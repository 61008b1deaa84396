import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/stores/theme';

const GRAIN_PATH = [
  'M0 8C30 4 55 10 85 6S135 3 160 8',
  'M0 20C28 17 52 22 78 16S128 12 160 21',
  'M0 32C26 31 48 35 68 28S104 18 124 26S148 34 160 33',
  'M0 44C24 45 46 47 64 40S98 27 116 37S146 46 160 45',
  'M0 55C22 56 44 57 62 51S94 36 110 46S144 55 160 54',
  'M72 58C80 50 94 46 103 52S100 66 90 66S77 62 72 58Z',
  'M84 57C87 53 95 53 96 57S87 62 84 57Z',
  'M0 66C24 64 44 62 62 68S96 78 112 68S142 62 160 64',
  'M0 78C26 75 46 74 66 80S100 88 118 80S146 74 160 76',
  'M0 90C30 87 52 88 76 93S128 88 160 88',
  'M0 102C32 99 56 102 84 104S134 99 160 101',
  'M0 113C34 112 60 115 90 114S136 111 160 113',
].join('');

/** Fills its parent with the grain of a board around a knot. */
export function WoodGrain(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 160 120"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={GRAIN_PATH}
        fill="none"
        stroke={colors.woodDark}
        strokeOpacity={0.5}
        strokeWidth={0.8}
      />
    </Svg>
  );
}
