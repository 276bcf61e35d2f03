import { getAppUrl, type LaunchOptions } from '../shared/previewProtocol';

const serializedOptions = new URLSearchParams(window.location.search).get('app');

export const hasSimulatedDisplay = serializedOptions !== null;

/** Removes the options from the address, so that a reload keeps the device's data. */
export function consumeLaunchOptions(): LaunchOptions {
  if (!serializedOptions) {
    return {};
  }
  window.history.replaceState(null, '', getAppUrl());
  return JSON.parse(serializedOptions);
}
