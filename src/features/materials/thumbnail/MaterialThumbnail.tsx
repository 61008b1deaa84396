import type { LucideIcon } from 'lucide-react-native';
import Bolt from 'lucide-react-native/icons/bolt';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Package from 'lucide-react-native/icons/package';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { HardwareCategory } from '@/core/records/hardware';
import { radii } from '@/core/theme';
import type { StockItem } from '@/db/stockUsage';
import { createThemedStyles } from '@/stores/theme';

import { isTimber } from '../stockItem';
import { BoardDrawing } from './BoardDrawing';

const CATEGORY_ICONS: Record<HardwareCategory, LucideIcon> = {
  screws: Bolt,
  glue: Droplet,
  finish: Paintbrush,
  abrasive: Disc3,
  other: Package,
};
const BOARD_SCALES = { full: 0.84, offcut: 0.62 };
const ICON_SCALE = 0.42;

interface MaterialThumbnailProps {
  /** Null stands for a free-text material. */
  item: StockItem | null;
  /** The width, and the least height: the tile stretches with its row. */
  size: number;
}

export function MaterialThumbnail({ item, size }: MaterialThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { minWidth: size, minHeight: size }]}>
      {item && isTimber(item) ? (
        <BoardDrawing timber={item} size={Math.round(size * BOARD_SCALES[item.kind])} />
      ) : (
        <Icon
          icon={item ? CATEGORY_ICONS[item.category] : Tag}
          color="textSecondary"
          size={Math.round(size * ICON_SCALE)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: colors.surfaceMuted,
  },
}));
