import { LinkRow, ListRow } from '../../../components/ui';
import { MarkBadge } from '../../../components/vehicle/MarkBadge';
import type { DamageMarkDetail } from '../../../domain/damageMarks';
import { formatCount, joinLabels } from '../../../domain/format';
import { isDeleted } from '../../../domain/rentalRecord';
import { ZONES } from '../../../domain/zones';
import type { RentalDetail } from '../useRentalDetailScreen';

/** A damage mark. It opens the mark's photos, unless all of them have been deleted. */
export function MarkRow({ detail, mark }: { detail: RentalDetail; mark: DamageMarkDetail }) {
  const photos = Object.values(mark.photos)
    .flat()
    .filter((photo) => !isDeleted(photo));
  const [firstPhoto] = photos;
  const row = {
    leading: <MarkBadge number={mark.number} origin={mark.origin} />,
    title: ZONES[mark.zone].label,
    subtitle: joinLabels(
      mark.originLabel,
      firstPhoto ? formatCount(photos.length, 'photo') : 'Photos deleted',
      mark.isListedOnCheckOutSheet && 'On the check-out sheet',
    ),
  };
  if (!firstPhoto) {
    return <ListRow {...row} />;
  }
  const openPhotos = () => {
    detail.closeSheet();
    detail.navigation.navigate('Viewer', {
      rentalId: mark.rentalId,
      photoId: firstPhoto.id,
      zone: mark.zone,
    });
  };
  return <LinkRow {...row} onPress={openPhotos} />;
}
