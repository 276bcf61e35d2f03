import { StyleSheet } from 'react-native';

import { describeOmission } from '../../domain/labels';
import type { Photo } from '../../domain/types';
import { PhotoImage } from './PhotoImage';

interface FullPhotoProps {
  photo: Photo;
  size: 'large' | 'original';
  label: string;
}

/** Fills its parent with the uncropped photo. Without an original, it says why. */
export function FullPhoto({ photo, size, label }: FullPhotoProps) {
  return (
    <PhotoImage
      photo={photo}
      size={size}
      label={label}
      placeholderText={describeOmission(photo)}
      style={StyleSheet.absoluteFill}
    />
  );
}
