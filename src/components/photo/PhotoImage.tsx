import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles, spacing } from '../../design-system';
import type { Photo } from '../../domain/types';
import { useGetPhotoUriQuery } from '../../redux/endpoints/photos';
import { Icon, Text } from '../ui';

interface PhotoImageProps {
  photo: Pick<Photo, 'id' | 'source'>;
  /** A thumbnail is cropped to fill the view and tagged if imported; other sizes are never cropped. */
  size: 'thumbnail' | 'rendition' | 'large' | 'original';
  label: string;
  /** Shown when there is no image. */
  placeholderText?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo, size, label, placeholderText, style }: PhotoImageProps) {
  const styles = useStyles();
  const { currentData, isError } = useGetPhotoUriQuery({ photoId: photo.id, size });
  const isZoomable = size === 'large' || size === 'original';
  // The rendition usually exists already, and is shown while a bigger image is built.
  const renditionUri = useGetPhotoUriQuery(
    { photoId: photo.id, size: 'rendition' },
    { skip: !isZoomable },
  ).currentData?.uri;
  const [failedUri, setFailedUri] = useState('');
  const uri = currentData?.uri ?? renditionUri;
  const isUnavailable = isError || currentData?.uri === null || uri === failedUri;
  const isThumbnail = size === 'thumbnail';

  return (
    <View style={[styles.frame, isThumbnail && styles.filled, style]}>
      {uri && !isUnavailable ? (
        <Image
          accessible={isZoomable}
          accessibilityLabel={label}
          source={{ uri }}
          recyclingKey={photo.id}
          // The files are already on disk; a disk cache would keep copies of deleted photos.
          // A decoded original takes about 48 MB, so it is not kept in memory either.
          cachePolicy={size === 'original' ? 'none' : 'memory'}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          allowDownscaling={!isZoomable}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isUnavailable && (
        <View style={[styles.placeholder, styles.filled]}>
          <Icon name="image-outline" color="textSecondary" />
          <Text
            variant={isThumbnail ? 'caption' : 'secondary'}
            color="textSecondary"
            numberOfLines={isThumbnail ? 1 : undefined}
            isCentered
          >
            {isThumbnail ? 'No image' : (placeholderText ?? 'This phone can’t show this photo')}
          </Text>
        </View>
      )}
      {isThumbnail && photo.source === 'imported' && (
        <Text variant="captionStrong" color="onDark" numberOfLines={1} style={styles.importedTag}>
          Imported
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  filled: { backgroundColor: colors.softFill },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  importedTag: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    textAlign: 'center',
    backgroundColor: colors.photoScrim,
  },
}));
