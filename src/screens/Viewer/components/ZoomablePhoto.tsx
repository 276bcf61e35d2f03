import { FullPhoto } from '../../../components/photo/FullPhoto';
import { useZoom, ZoomLayer, ZoomSurface } from '../../../components/photo/ZoomSurface';
import { describePhotoSubject } from '../../../domain/labels';
import { getUprightSize, isTooLargeToDraw } from '../../../domain/photoGeometry';
import type { Photo, RentalRecord } from '../../../domain/types';

interface ZoomablePhotoProps {
  record: RentalRecord;
  photo: Photo;
  onSwipe(step: number): void;
}

export function ZoomablePhoto({ record, photo, onSwipe }: ZoomablePhotoProps) {
  const zoom = useZoom();
  const size = isTooLargeToDraw(photo) ? 'large' : 'original';
  return (
    <ZoomSurface zoom={zoom} photoSize={getUprightSize(photo)} onSwipe={onSwipe}>
      <ZoomLayer zoom={zoom}>
        <FullPhoto photo={photo} size={size} label={describePhotoSubject(record, photo)} />
      </ZoomLayer>
    </ZoomSurface>
  );
}
