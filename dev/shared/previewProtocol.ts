import type { Conditions } from './conditions';
import type { DisplayName } from './displays';

/** What the shell page, the app's page, the preview server and Playwright agree on. */

export const SAMPLE_SET_NAMES = ['standard', 'longestText', 'manyRentals'] as const;
export type SampleSetName = (typeof SAMPLE_SET_NAMES)[number];

/** The app's page applies these once, before it launches the app. */
export interface LaunchOptions {
  display?: DisplayName;
  conditions?: Partial<Conditions>;
  /** Replaces everything on the simulated device. */
  data?: SampleSetName | 'empty';
}

/** The address of the app alone, on a simulated display. */
export function getAppUrl(options: LaunchOptions = {}): string {
  return `/?app=${encodeURIComponent(JSON.stringify(options))}`;
}

export interface RecordedShare {
  fileNames: string[];
  title: string;
  message?: string;
}

export interface PreviewController {
  updateConditions(changes: Partial<Conditions>): void;
  setDisplay(display: DisplayName): void;
  approvePendingPurchases(): void;
  getShares(): RecordedShare[];
}

declare global {
  interface Window {
    /** Set on the app's page once the app has launched. */
    scuffproofPreview?: PreviewController;
  }
}
