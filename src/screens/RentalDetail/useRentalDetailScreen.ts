import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { isStageBlocked } from '../../domain/stageRules';
import type { RentalRecord, StageKind } from '../../domain/types';
import type { ZoneKey } from '../../domain/zones';
import type { CaptureTarget, ScreenProps } from '../../navigation/routes';

export type DetailSheet =
  | { kind: 'menu' | 'delete' | 'returnBlocked' | 'zonePicker' | 'pickupMessage' }
  | { kind: 'zone'; zone: ZoneKey };

export function useRentalDetailScreen(
  record: RentalRecord,
  { navigation, route }: ScreenProps<'RentalDetail'>,
) {
  const rentalId = record.rental.id;
  const [sheet, setSheet] = useState<DetailSheet | null>(null);
  const isFocused = useIsFocused();
  const closeSheet = () => setSheet(null);

  return {
    record,
    navigation,
    sheet,
    openSheet: setSheet,
    closeSheet,
    /** The Finish sheet hides while one of its optional steps is in front, and returns after it. */
    stageToFinish: isFocused ? route.params.stageToFinish : undefined,
    openFinishSheet: (stageKind: StageKind) => {
      closeSheet();
      navigation.setParams({ stageToFinish: stageKind });
    },
    closeFinishSheet: () => navigation.setParams({ stageToFinish: undefined }),
    openCapture: (stageKind: StageKind, target?: CaptureTarget) => {
      if (isStageBlocked(record, stageKind)) {
        setSheet({ kind: 'returnBlocked' });
        return;
      }
      closeSheet();
      navigation.navigate('Capture', { rentalId, stageKind, target });
    },
    openStageForm: (stageKind: StageKind) =>
      navigation.navigate('StageForm', { rentalId, stageKind }),
    openScreen: (name: 'Compare' | 'Export' | 'Timeline' | 'Claim' | 'RentalForm') => {
      closeSheet();
      navigation.navigate(name, { rentalId });
    },
  };
}

export type RentalDetail = ReturnType<typeof useRentalDetailScreen>;
