import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../components/PlatformContext';
import { PACKAGE_REFUSAL_TEXT } from '../../domain/errors/packageErrors';
import {
  useCheckPackageMutation,
  useDiscardPackageMutation,
  usePickPackageMutation,
  useRestorePackageMutation,
} from '../../redux/endpoints/packages';
import { getUserMessage, type QueryError } from '../../redux/errors';
import type { PackageCheck } from '../../services/packages/checkPackage';
import type { PackageFile } from '../../services/packages/pickPackage';
import type { PackageSummary } from '../../services/packages/types';

export type PackageCheckState =
  | { status: 'intro' | 'checking' }
  /** A refusal is about the file. After an error, the same file is worth another try. */
  | { status: 'refused' | 'error'; message: string }
  | { status: 'failed'; check: PackageCheck }
  | { status: 'passed' | 'onPhone' | 'restored'; check: PackageCheck; summary: PackageSummary };

function getErrorState(error: QueryError): PackageCheckState {
  const isRefusal = error.code !== undefined && error.code in PACKAGE_REFUSAL_TEXT;
  return { status: isRefusal ? 'refused' : 'error', message: getUserMessage(error) };
}

function getResultState(check: PackageCheck, isRestored: boolean): PackageCheckState {
  const { summary, failures, isOnPhone } = check;
  if (summary === null || failures.length > 0) {
    return { status: 'failed', check };
  }
  if (isRestored) {
    return { status: 'restored', check, summary };
  }
  return { status: isOnPhone ? 'onPhone' : 'passed', check, summary };
}

export function usePackageCheckScreen() {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const [pickPackage, picking] = usePickPackageMutation();
  const [checkPackage, checking] = useCheckPackageMutation();
  const [restorePackage, restoring] = useRestorePackageMutation();
  const [discardPackage] = useDiscardPackageMutation();
  const [file, setFile] = useState<PackageFile | null>(null);
  const lastOperation = useRef<Promise<unknown>>(Promise.resolve());

  // The copy is removed once it is replaced or the screen closes, but never while it is being read.
  useEffect(() => {
    if (file === null) {
      return undefined;
    }
    return () => {
      void lastOperation.current.then(() => discardPackage(file));
    };
  }, [file, discardPackage]);

  async function checkFile(packageFile: PackageFile) {
    restoring.reset();
    const operation = checkPackage(packageFile);
    lastOperation.current = operation;
    const { data } = await operation;
    haptics.play(data?.failures.length === 0 ? 'success' : 'error');
  }

  async function chooseFile() {
    const { data: pickedFile } = await pickPackage();
    if (pickedFile) {
      setFile(pickedFile);
      await checkFile(pickedFile);
    }
  }

  function getState(): PackageCheckState {
    if (checking.isLoading) {
      return { status: 'checking' };
    }
    if (checking.error) {
      return getErrorState(checking.error);
    }
    return checking.data ? getResultState(checking.data, restoring.isSuccess) : { status: 'intro' };
  }

  return {
    state: getState(),
    isPicking: picking.isLoading,
    isRestoring: restoring.isLoading,
    actionError: picking.error ?? restoring.error,
    chooseFile,
    retryCheck() {
      if (file) {
        void checkFile(file);
      }
    },
    restoreRental() {
      if (file) {
        picking.reset();
        lastOperation.current = restorePackage(file);
      }
    },
    openRental(rentalId: string) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'RentalDetail', params: { rentalId } }],
      });
    },
  };
}

export type PackageCheckModel = ReturnType<typeof usePackageCheckScreen>;
