import { Sheet } from '../../../components/ui';
import { ZonePicker } from '../../../components/vehicle/ZonePicker';
import { createNewDamageShot, getShotPhotos } from '../../../domain/captureShots';
import { getDamageMarkDetails } from '../../../domain/damageMarks';
import type { ZoneKey } from '../../../domain/zones';
import type { Capture } from '../useCaptureScreen';
import { ChecklistSheet } from './ChecklistSheet';
import { DamageNoteSheet } from './DamageNoteSheet';
import { UnsavedPhotoGuard } from './UnsavedPhotoGuard';

export function CaptureSheets({ capture }: { capture: Capture }) {
  const { scope, sheet, closeSheet } = capture;
  const shotPhotos = getShotPhotos(scope, capture.shot);
  const notePhoto = shotPhotos.find(({ note }) => note) ?? shotPhotos[0];

  function startDamageShot(zone: ZoneKey) {
    capture.selectShot(createNewDamageShot(zone));
    closeSheet();
  }

  return (
    <>
      {sheet === 'checklist' && <ChecklistSheet capture={capture} />}
      {sheet === 'zone' && (
        <Sheet title="Where is the damage?" onClose={closeSheet}>
          <ZonePicker marks={getDamageMarkDetails(scope.record)} onSelect={startDamageShot} />
        </Sheet>
      )}
      {sheet === 'note' && notePhoto && (
        <DamageNoteSheet scope={scope} photo={notePhoto} onClose={closeSheet} />
      )}
      <UnsavedPhotoGuard capture={capture} />
    </>
  );
}
