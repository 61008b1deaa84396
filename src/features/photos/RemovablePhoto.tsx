import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/core/theme';
import { createThemedStyles } from '@/stores/theme';

import type { EditablePhoto } from './editablePhoto';
import { PhotoImage } from './PhotoImage';

interface RemovablePhotoProps {
  photo: EditablePhoto;
  removeLabel: string;
  onRemove: () => void;
}

export function RemovablePhoto({ photo, removeLabel, onRemove }: RemovablePhotoProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <PhotoImage fileUri={photo.fileUri} stagedUri={photo.stagedUri} style={styles.image} />
      <Touchable label={removeLabel} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon icon={X} color="onPhoto" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { width: '100%', aspectRatio: 1 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: 6, backgroundColor: colors.photoScrim },
}));
