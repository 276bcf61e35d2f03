import { PickupMessageSheet } from '../../../components/export';
import { DeleteRentalSheet } from '../../../components/rental/DeleteRentalSheet';
import { LinkRow, Sheet } from '../../../components/ui';
import { ZonePicker } from '../../../components/vehicle/ZonePicker';
import { getDamageMarkDetails } from '../../../domain/damageMarks';
import { findOpenPhotoSet } from '../../../domain/rentalRecord';
import type { RentalDetail } from '../useRentalDetailScreen';
import { FinishSheet } from './FinishSheet';
import { ReturnBlockedSheet } from './ReturnBlockedSheet';
import { ZoneSheet } from './ZoneSheet';

/** The one sheet that is open on Rental Detail, if any. */
export function DetailSheets({ detail }: { detail: RentalDetail }) {
  const { record, sheet, stageToFinish, openSheet, closeSheet } = detail;
  const photoSetToFinish = stageToFinish && findOpenPhotoSet(record, stageToFinish);
  if (photoSetToFinish) {
    return <FinishSheet detail={detail} photoSet={photoSetToFinish} />;
  }

  switch (sheet?.kind) {
    case 'menu':
      return (
        <Sheet key="menu" title="This rental" onClose={closeSheet}>
          <LinkRow
            icon="create-outline"
            title="Edit rental"
            onPress={() => detail.openScreen('RentalForm')}
          />
          <LinkRow
            icon="trash-outline"
            tone="error"
            title="Delete rental"
            onPress={() => openSheet({ kind: 'delete' })}
          />
        </Sheet>
      );
    case 'zonePicker':
      return (
        <Sheet key="zonePicker" title="Where is the damage?" onClose={closeSheet}>
          <ZonePicker
            marks={getDamageMarkDetails(record)}
            onSelect={(zone) => openSheet({ kind: 'zone', zone })}
          />
        </Sheet>
      );
    case 'zone':
      return <ZoneSheet detail={detail} zone={sheet.zone} />;
    case 'delete':
      return <DeleteRentalSheet record={record} onClose={closeSheet} />;
    case 'returnBlocked':
      return <ReturnBlockedSheet detail={detail} />;
    case 'pickupMessage':
      return <PickupMessageSheet record={record} onClose={closeSheet} />;
    case undefined:
      return null;
  }
}
