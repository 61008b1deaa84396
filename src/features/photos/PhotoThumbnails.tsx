import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/core/formatter';
import { spacing } from '@/core/theme';
import type { Photo } from '@/db/schema';

import { openPhotoViewer } from './openPhotoViewer';
import { PhotoGrid } from './PhotoGrid';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailsProps {
  photos: Photo[];
  columnCount: number;
  coverPhotoId?: string | null;
}

/** Saved photos that open the viewer. */
export function PhotoThumbnails({
  photos,
  columnCount,
  coverPhotoId,
}: PhotoThumbnailsProps): ReactNode {
  return (
    <PhotoGrid columnCount={columnCount}>
      {photos.map((photo, index) => {
        const isCover = photo.id === coverPhotoId;
        return (
          <Touchable
            key={photo.id}
            label={joinDetails([`View photo ${index + 1}`, isCover && 'Cover'])}
            onPress={() => openPhotoViewer(photo)}
          >
            <PhotoImage fileUri={photo.fileUri} style={styles.image} />
            {isCover && (
              <View style={styles.badge}>
                <Badge label="Cover" tone="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </PhotoGrid>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
