import { Fragment } from 'react';

import { Button, Divider, ErrorNotice, Sheet, ToggleRow } from '../../../components/ui';
import { getDamageMarkDetails } from '../../../domain/damageMarks';
import { getDamageStageKind } from '../../../domain/nextStep';
import { getPhotoSet } from '../../../domain/rentalRecord';
import { type ZoneKey, ZONES } from '../../../domain/zones';
import { useSetDamageMarkListedMutation } from '../../../redux/endpoints/photos';
import type { RentalDetail } from '../useRentalDetailScreen';
import { MarkRow } from './MarkRow';

export function ZoneSheet({ detail, zone }: { detail: RentalDetail; zone: ZoneKey }) {
  const { record } = detail;
  const [setDamageMarkListed, mutation] = useSetDamageMarkListedMutation();
  const marks = getDamageMarkDetails(record).filter((mark) => mark.zone === zone);
  const stageKind = getDamageStageKind(record);
  const destinationText =
    record.stages[stageKind].status === 'finished'
      ? 'A photo taken now is shown as added today.'
      : `A photo taken now is added to the ${stageKind} photos.`;

  return (
    <Sheet
      title={ZONES[zone].label}
      message={marks.length > 0 ? destinationText : `Nothing is marked here. ${destinationText}`}
      onClose={detail.closeSheet}
      footer={
        <Button
          label="Add damage shot"
          icon="camera"
          onPress={() => detail.openCapture(stageKind, { kind: 'newDamage', zone })}
        />
      }
    >
      {marks.map((mark) => (
        <Fragment key={mark.id}>
          <Divider />
          <MarkRow detail={detail} mark={mark} />
          {getPhotoSet(record, mark.photoSetId).stageKind === 'pickup' && (
            <ToggleRow
              title="Listed on the check-out sheet"
              subtitle={`The company’s own sheet shows damage ${mark.number}`}
              isOn={mark.isListedOnCheckOutSheet}
              onChange={(isListed) =>
                setDamageMarkListed({ rentalId: mark.rentalId, damageMarkId: mark.id, isListed })
              }
            />
          )}
        </Fragment>
      ))}
      <ErrorNotice error={mutation.error} />
    </Sheet>
  );
}
