import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useEffect, useState } from 'react';

import { findNextShot, isAdvancedByPhoto } from '../../../domain/captureLap';
import {
  type CaptureScope,
  getOpenPhotos,
  getShotStatus,
  type Shot,
} from '../../../domain/captureShots';
import type { Photo } from '../../../domain/types';
import type { RootStackParamList } from '../../../navigation/routes';
import { useShotSelection } from './useShotSelection';

/** Moves from shot to shot and, after the last, to the Finish sheet once `isFinishDeferred` is false. */
export function useShotFlow(scope: CaptureScope, initialShot: Shot, isFinishDeferred: boolean) {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const selection = useShotSelection(scope, initialShot);
  const [isFinishRequested, setIsFinishRequested] = useState(false);
  const rentalId = scope.record.rental.id;
  const stageToFinish = getOpenPhotos(scope).length > 0 ? scope.stageKind : undefined;

  const openFinishSheet = useCallback(
    () => navigation.popTo('RentalDetail', { rentalId, stageToFinish }),
    [navigation, rentalId, stageToFinish],
  );

  useEffect(() => {
    if (isFinishRequested && !isFinishDeferred) {
      setIsFinishRequested(false);
      openFinishSheet();
    }
  }, [isFinishRequested, isFinishDeferred, openFinishSheet]);

  function selectShot(shot: Shot) {
    setIsFinishRequested(false);
    selection.selectShot(shot);
  }

  function advanceFrom(shot: Shot) {
    const nextShot = findNextShot(scope, shot);
    if (nextShot) {
      selectShot(nextShot);
    } else {
      // After a retake the screen stays open, to offer Undo.
      setIsFinishRequested(getShotStatus(scope, shot) !== 'taken');
    }
  }

  /** Call it from the render in which the photo was asked for: `scope` must not contain `photo`. */
  function continueAfterPhoto({ slotKey, zone, damageMarkId }: Photo) {
    const shot = { slotKey, zone, damageMarkId };
    if (isAdvancedByPhoto(scope, shot)) {
      advanceFrom(shot);
    } else {
      selectShot(shot);
    }
  }

  function resumeLap() {
    if (selection.interruptedShot) {
      selectShot(selection.interruptedShot);
    } else {
      navigation.goBack();
    }
  }

  return {
    shot: selection.shot,
    selectShot,
    advanceFrom,
    continueAfterPhoto,
    resumeLap,
    openFinishSheet,
    requestFinish: () => setIsFinishRequested(true),
    cancelFinish: () => setIsFinishRequested(false),
  };
}
