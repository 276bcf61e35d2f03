import { nanoid } from 'nanoid/non-secure';
import sharp from 'sharp';

import type { PhotoTarget } from '../../src/domain/photoTarget';
import type { RentalFieldsInput } from '../../src/domain/rentalFields';
import { SLOT_KEYS, type SlotKey } from '../../src/domain/slots';
import type { StageFieldsInput } from '../../src/domain/stageFields';
import type { Coordinates, Photo, StageKind } from '../../src/domain/types';
import type { ZoneKey } from '../../src/domain/zones';
import { importPhoto } from '../../src/services/photos/importPhoto';
import { updatePhotoNote } from '../../src/services/photos/updatePhotoNote';
import { createRental } from '../../src/services/rentals/createRental';
import { updateStageDetails } from '../../src/services/stages/updateStageDetails';
import { listSamplePhotos } from '../node/samplePhotos';
import { drawScene } from '../scenes/drawScene';
import { finishWithTimestamp, type SampleDevice, saveCameraPhoto } from './sampleDevice';

const PHOTO_SIZES = {
  landscape: { width: 1280, height: 960 },
  portrait: { width: 960, height: 1280 },
};

interface SampleCar {
  fields: RentalFieldsInput;
  /** The default is the colour of the car that the preview's camera shows. */
  paintColor?: string;
  location: Coordinates;
  /** How the phone is held. Landscape by default. */
  orientation?: 'landscape' | 'portrait';
  /** Shown on the dashboard in the photos, and recorded by `setDetails`. */
  readings?: Partial<Record<StageKind, { odometerReading: number; energyLevelPercent: number }>>;
}

function toSlotTarget(slotKey: SlotKey): PhotoTarget {
  if (slotKey === 'damage') {
    throw new Error('slotKey "damage" needs a zone: use takeDamagePhoto');
  }
  return { slotKey };
}

/** Does to one rental what a renter does, through the real services. */
export class SampleRecorder {
  private constructor(
    private readonly device: SampleDevice,
    private readonly car: SampleCar,
    readonly rentalId: string,
  ) {}

  static async create(device: SampleDevice, car: SampleCar): Promise<SampleRecorder> {
    const { rentalId } = await createRental(device.context, car.fields);
    return new SampleRecorder(device, car, rentalId);
  }

  async takePhotos(stageKind: StageKind, slotKeys: SlotKey[]): Promise<Photo[]> {
    const files = await Promise.all(
      slotKeys.map(async (slotKey) => ({
        slotKey,
        path: await this.drawPhoto(stageKind, slotKey),
      })),
    );
    const photos: Photo[] = [];
    for (const { slotKey, path } of files) {
      photos.push(await this.savePhoto(stageKind, toSlotTarget(slotKey), path));
    }
    return photos;
  }

  /** Marks new damage in `zone`, or photographs the mark `damageMarkId` again. */
  async takeDamagePhoto(
    stageKind: StageKind,
    zone: ZoneKey,
    note: string,
    damageMarkId?: string | null,
  ) {
    const path = await this.drawPhoto(stageKind, 'damage', zone);
    const target = damageMarkId ? { damageMarkId } : { zone };
    const photo = await this.savePhoto(stageKind, { slotKey: 'damage', ...target }, path);
    await this.setNote(photo, note);
    return photo;
  }

  async importPhoto(stageKind: StageKind, slotKey: SlotKey): Promise<void> {
    const { context, filePicker } = this.device;
    const path = await this.drawPhoto(stageKind, slotKey);
    filePicker.queueFile(path);
    await importPhoto(context, {
      rentalId: this.rentalId,
      stageKind,
      target: toSlotTarget(slotKey),
    });
    await context.platform.files.remove(path);
  }

  async setNote(photo: Photo, note: string): Promise<void> {
    await updatePhotoNote(this.device.context, {
      rentalId: this.rentalId,
      photoId: photo.id,
      note,
    });
  }

  async setDetails(stageKind: StageKind, details?: Partial<StageFieldsInput>): Promise<void> {
    const fields: StageFieldsInput = {
      odometerReading: null,
      odometerUnit: 'km',
      energyLevelPercent: null,
      handoverMethod: null,
      note: '',
      ...this.car.readings?.[stageKind],
      ...details,
    };
    await updateStageDetails(this.device.context, { rentalId: this.rentalId, stageKind, fields });
  }

  /** Finishes the open photo set and has it timestamped. */
  finish(stageKind: StageKind): Promise<void> {
    return finishWithTimestamp(this.device, this.rentalId, stageKind);
  }

  private savePhoto(stageKind: StageKind, target: PhotoTarget, temporaryPath: string) {
    const destination = { rentalId: this.rentalId, stageKind, target };
    return saveCameraPhoto(this.device, destination, temporaryPath, this.car.location);
  }

  /** Writes the photo that a camera would deliver and returns its temporary path. */
  private async drawPhoto(stageKind: StageKind, slotKey: SlotKey, zone: ZoneKey | null = null) {
    const { fields, paintColor, readings, orientation = 'landscape' } = this.car;
    const car = {
      paintColor,
      powerType: fields.powerType,
      plate: fields.plate ?? undefined,
      ...readings?.[stageKind],
    };
    const samplePhotos = await listSamplePhotos();
    const source =
      samplePhotos[SLOT_KEYS.indexOf(slotKey) % samplePhotos.length] ??
      Buffer.from(drawScene({ ...car, slotKey, stageKind, zone, orientation }));
    const path = `${this.device.context.platform.files.cacheDirectory}/${nanoid()}.jpg`;
    await sharp(source).autoOrient().resize(PHOTO_SIZES[orientation]).jpeg().toFile(path);
    return path;
  }
}
