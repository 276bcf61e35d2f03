import { CAPTURE_SCENES } from './captureScenes';
import { DETAIL_SCENES } from './detailScenes';
import { EXPORT_SCENES } from './exportScenes';
import { FORM_SCENES } from './formScenes';
import { HOME_SCENES } from './homeScenes';
import { PACKAGE_SCENES } from './packageScenes';
import { PHOTO_SCENES } from './photoScenes';
import { PURCHASE_SCENES } from './purchaseScenes';
import type { Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';
import { SHEET_SCENES } from './sheetScenes';

/** Every screen and sheet in each of its states, for the screenshots and the layout tests. */
export const SCENES: Scene[] = [
  ...HOME_SCENES,
  ...FORM_SCENES,
  ...DETAIL_SCENES,
  ...SHEET_SCENES,
  ...CAPTURE_SCENES,
  ...PHOTO_SCENES,
  ...EXPORT_SCENES,
  ...PURCHASE_SCENES,
  ...SETTINGS_SCENES,
  ...PACKAGE_SCENES,
];
