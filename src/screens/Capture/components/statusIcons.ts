import type { IconName } from '../../../components/ui';
import type { ColorName } from '../../../design-system';
import type { ShotStatus } from '../../../domain/captureShots';

export const STATUS_ICONS: Record<ShotStatus, { name: IconName; color: ColorName }> = {
  taken: { name: 'checkmark-circle', color: 'onDarkSuccess' },
  skipped: { name: 'play-skip-forward-circle-outline', color: 'onDarkAccent' },
  remaining: { name: 'ellipse-outline', color: 'textSecondary' },
};
