import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../domain/exportOptions';
import type { RentalRecord } from '../../domain/types';
import { useExportRentalMutation } from '../../redux/endpoints/exports';
import { rentalsApi } from '../../redux/endpoints/rentals';
import { useGetSettingsQuery } from '../../redux/endpoints/settings';
import type { RentalExportKind } from '../../services/exports/exportRental';
import { usePlatform } from '../PlatformContext';
import { useExportRun } from './useExportRun';

/** Returns a function that opens Purchase. `onUnlocked` runs if the renter comes back unlocked. */
function useUnlockRequest(rentalId: string, onUnlocked: () => void) {
  const navigation = useNavigation();
  const { refetch } = rentalsApi.endpoints.getRentalRecord.useQuerySubscription(rentalId);
  const isAwaitingReturnRef = useRef(false);

  const handleFocus = useEffectEvent(async () => {
    if (!isAwaitingReturnRef.current) {
      return;
    }
    isAwaitingReturnRef.current = false;
    // Focus can return before the cached record shows the unlock.
    const { data } = await refetch();
    if (data?.rental.unlocked) {
      onUnlocked();
    }
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return () => {
    isAwaitingReturnRef.current = true;
    navigation.navigate('Purchase', { rentalId });
  };
}

/** The state that `ExportOptions`, `ExportButton` and `ExportSheets` share. */
export function useExportFlow(record: RentalRecord) {
  const rentalId = record.rental.id;
  const hasMapProvider = usePlatform().mapImageProvider !== null;
  const { data: settings } = useGetSettingsQuery();
  const [kind, setKind] = useState<RentalExportKind>('fullPackage');
  const [changedOptions, setChangedOptions] = useState<Partial<ExportOptions>>({});
  const options: ExportOptions = {
    ...DEFAULT_EXPORT_OPTIONS,
    isMapIncluded: hasMapProvider && settings?.isMapEnabled === true,
    ...changedOptions,
  };

  const [exportRental] = useExportRentalMutation();
  const run = useExportRun((controls) => exportRental({ rentalId, kind, options, ...controls }));
  const requestUnlock = useUnlockRequest(rentalId, run.start);
  const isUnlockRequired = kind === 'fullPackage' && !record.rental.unlocked;

  return {
    record,
    kind,
    options,
    hasMapProvider,
    isUnlockRequired,
    run,
    setKind,
    changeOptions: (changes: Partial<ExportOptions>) =>
      setChangedOptions((current) => ({ ...current, ...changes })),
    submit: () => (isUnlockRequired ? requestUnlock() : run.start()),
  };
}

export type ExportFlow = ReturnType<typeof useExportFlow>;
