import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '../platform/device';

const PLAYERS_BY_EFFECT = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Feedback is optional, and a device can lack a vibrator. */
function ignoreHapticsError(): void {}

export const haptics: Haptics = {
  play(effect) {
    PLAYERS_BY_EFFECT[effect]().catch(ignoreHapticsError);
  },
};
