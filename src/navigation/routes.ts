import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SlotKey } from '../domain/slots';
import type { StageKind } from '../domain/types';
import type { ZoneKey } from '../domain/zones';

/** What Capture shows first. Without a target it resumes where it stopped. */
export type CaptureTarget =
  | { kind: 'slot'; slotKey: SlotKey }
  | { kind: 'newDamage'; zone: ZoneKey }
  | { kind: 'damageMark'; damageMarkId: string }
  | { kind: 'checklist' }
  | { kind: 'paperwork' };

export type RootStackParamList = {
  Home: undefined;
  /** Without `rentalId` the form creates a rental. */
  RentalForm: { rentalId?: string };
  RentalDetail: {
    rentalId: string;
    /** Opens the Finish sheet for this stage's unfinished photo set. */
    stageToFinish?: StageKind;
  };
  /** The stage's odometer, fuel or battery level, handover and note. */
  StageForm: { rentalId: string; stageKind: StageKind };
  /** Adds to the stage's unfinished photo set; on a finished stage the first photo starts an addendum. */
  Capture: { rentalId: string; stageKind: StageKind; target?: CaptureTarget };
  Gallery: { rentalId: string; stageKind: StageKind };
  /** Swiping moves through the photos of `zone` if it is given, and otherwise of the photo's stage. */
  Viewer: { rentalId: string; photoId: string; zone?: ZoneKey };
  Compare: { rentalId: string };
  Timeline: { rentalId: string };
  Export: { rentalId: string };
  Claim: { rentalId: string; zone?: ZoneKey };
  /** With `rentalId`, the screen unlocks that rental and then goes back. */
  Purchase: { rentalId?: string };
  Settings: undefined;
  Privacy: undefined;
  Licences: undefined;
  PackageCheck: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
