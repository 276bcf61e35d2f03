import type { Clock } from '../../src/platform/device';
import type { MapImageProvider } from '../../src/platform/mapImageProvider';
import type { TimestampClient } from '../../src/platform/timestampClient';
import type { MapBehavior } from '../../test/fakes/fakeMapImageProvider';
import { createFakeTimestampClient } from '../timestamps/fakeTimestampClient';
import type { ConditionState } from './conditions';

/** The development authority, which is unreachable while the device is offline. */
export function createTimestampStandIn(conditions: ConditionState, clock: Clock): TimestampClient {
  const client = createFakeTimestampClient({
    clock,
    getBehavior: () => conditions.get().authority,
  });
  return {
    authority: client.authority,
    requestTimestamp: async (manifestHash) =>
      conditions.get().isOnline
        ? client.requestTimestamp(manifestHash)
        : { outcome: 'unreachable' },
  };
}

export function getMapBehavior(conditions: ConditionState): MapBehavior {
  const { isOnline, map } = conditions.get();
  return isOnline && map !== 'noToken' ? map : 'error';
}

/** The token is part of a build, so the `noToken` condition takes effect at launch. */
export function selectMapImageProvider(
  conditions: ConditionState,
  provider: MapImageProvider,
): MapImageProvider | null {
  return conditions.get().map === 'noToken' ? null : provider;
}
