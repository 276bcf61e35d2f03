import { act, render, screen, userEvent } from '@testing-library/react-native';

import type { DisplayName } from '../../dev/shared/displays';
import { App } from '../../src/App';
import { openDatabase } from '../../src/database/database';
import type { AppPlatform } from '../../src/platform/AppPlatform';
import { createServiceContext, type ServiceContext } from '../../src/services/context';
import { registerCleanup } from './cleanup';
import { createTestDevice } from './createTestDevice';
import { createTestServices, type TestServices } from './createTestServices';
import { startAppProcess } from './startAppProcess';

interface RenderAppOptions {
  display?: DisplayName;
  /** Replaces parts of the platform, such as `location`. */
  overrides?: Partial<AppPlatform>;
}

/** Renders the app and returns a function that ends its process. */
function launchApp(platform: AppPlatform) {
  const appProcess = startAppProcess(platform);
  const { unmount } = render(<App platform={appProcess.platform} />);
  return async () => {
    await act(async () => unmount());
    await appProcess.terminate();
  };
}

/**
 * Launches the whole app on the device of `services`, or on a new one. The app opens its own
 * services, so this closes `services.context`: arrange before the call, and use `read` after it.
 */
export async function renderApp(services?: TestServices, options: RenderAppOptions = {}) {
  const testServices = services ?? (await createTestServices());
  await testServices.close();
  const device = createTestDevice(testServices);
  const platform = { ...device.platform, ...options.overrides };
  device.setDisplay(options.display ?? 'phone');

  let terminateApp = launchApp(platform);
  registerCleanup(() => terminateApp());

  const { conditions, clock, filePicker, shareSheet, billing, mapImageProvider } = testServices;
  return {
    conditions,
    clock,
    filePicker,
    shareSheet,
    billing,
    mapImageProvider,
    platform,
    camera: device.camera,
    user: userEvent.setup(),
    setDisplay: (display: DisplayName) => act(() => device.setDisplay(display)),

    /** Presses the button with the accessible name `name`, once it exists and is enabled. */
    async pressButton(name: string | RegExp) {
      await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
    },

    /** Calls a service that only reads, on a snapshot of what the app has committed. */
    async read<Input, Result>(
      service: (context: ServiceContext, input: Input) => Promise<Result>,
      input?: Input,
    ): Promise<Result> {
      const database = await openDatabase(platform.openDatabase);
      try {
        return await service(createServiceContext(platform, database), input as Input);
      } finally {
        await database.close();
      }
    },

    /** Ends the app's process without warning and launches it on the same files. */
    async relaunch() {
      await terminateApp();
      terminateApp = launchApp(platform);
    },
  };
}
