import { PhotoImage } from '../../../components/photo/PhotoImage';
import { Touchable } from '../../../components/ui';
import { createThemedStyles, radii, spacing } from '../../../design-system';
import { joinLabels } from '../../../domain/format';
import type { Photo } from '../../../domain/types';
import { CameraText } from './CameraText';

const TILE_WIDTH = 76;
const IMAGE_HEIGHT = 54;

interface PhotoTileProps {
  photo: Photo;
  caption: string;
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

/** A captioned thumbnail in a corner of the viewfinder. */
export function PhotoTile({ photo, caption, label, isSelected, onPress }: PhotoTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinLabels(label, photo.source === 'imported' && 'Imported')}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <PhotoImage photo={photo} size="thumbnail" label={caption} style={styles.image} />
      <CameraText variant="captionStrong" color="black" isCentered style={styles.caption}>
        {caption}
      </CameraText>
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: TILE_WIDTH,
    padding: BORDER_WIDTH,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.white,
  },
  selectedTile: { backgroundColor: colors.onDarkAccent },
  image: { height: IMAGE_HEIGHT, borderRadius: radii.thumbnail - BORDER_WIDTH },
  caption: { paddingHorizontal: spacing.xs },
}));
