import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useGetPhotoUriQuery } from '../../../redux/endpoints/photos';

const BLUR_RADIUS = 28;

/** A dim blur of the photo, for the margins that the uncropped photo leaves in its card. */
export function PhotoBackdrop({ photoId }: { photoId: string }) {
  const uri = useGetPhotoUriQuery({ photoId, size: 'thumbnail' }).currentData?.uri;
  return (
    <View aria-hidden style={styles.backdrop}>
      {uri ? (
        <Image
          source={{ uri }}
          blurRadius={BLUR_RADIUS}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', opacity: 0.5 },
});
