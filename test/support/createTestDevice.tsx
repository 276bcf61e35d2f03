import { useSyncExternalStore } from 'react';
import { Dimensions, TextInput } from 'react-native';

import { createLocationStandIn, createPermissionsStandIn } from '../../dev/shared/deviceStandIns';
import { type DisplayName, DISPLAYS } from '../../dev/shared/displays';
import { createObservableState } from '../../dev/shared/observableState';
import type { AppPlatform } from '../../src/platform/AppPlatform';
import type { DatePickerViewProps, GeometryViewProps } from '../../src/platform/views';
import { createTestCamera } from './createTestCamera';
import type { TestPlatform } from './createTestPlatform';

/** `fireEvent.changeText` with a `YYYY-MM-DD` value picks that date. */
function DatePickerView({ value, onChange }: DatePickerViewProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />;
}

/** Extends `testPlatform` to an `AppPlatform`. Methods that only have effects are Jest mocks. */
export function createTestDevice(testPlatform: TestPlatform) {
  const { conditions, clock } = testPlatform;
  const { camera, CameraView } = createTestCamera(testPlatform);
  const display = createObservableState({ name: 'phone' as DisplayName });
  const permissions = createPermissionsStandIn(
    conditions,
    jest.fn(async () => {}),
  );

  function GeometryView({ children }: GeometryViewProps) {
    const { name } = useSyncExternalStore(display.subscribe, display.get);
    const { fontScale } = useSyncExternalStore(conditions.subscribe, conditions.get);
    return children({ insets: DISPLAYS[name].insets, fold: DISPLAYS[name].fold, fontScale });
  }

  function setDisplay(name: DisplayName) {
    const size = {
      width: DISPLAYS[name].width,
      height: DISPLAYS[name].height,
      scale: 2,
      fontScale: 1,
    };
    Dimensions.set({ window: size, screen: size });
    display.update({ name });
  }

  const platform: AppPlatform = {
    ...testPlatform.platform,
    appVersion: '1.0.0',
    location: createLocationStandIn(conditions, clock),
    permissions: { ...permissions, request: jest.fn(permissions.request) },
    clipboard: { copyText: jest.fn(async () => {}) },
    haptics: { play: jest.fn() },
    CameraView,
    DatePickerView,
    GeometryView,
  };
  return { platform, camera, setDisplay };
}
