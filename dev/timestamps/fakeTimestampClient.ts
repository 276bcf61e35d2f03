import { createTimestampClient } from '../../src/evidence/timestamp/createTimestampClient';
import { TIMESTAMP_TIMEOUT_MS } from '../../src/evidence/timestamp/timestampLimits';
import type { Clock } from '../../src/platform/device';
import type { TimestampClient } from '../../src/platform/timestampClient';

export type AuthorityBehavior = 'grant' | 'refuse' | 'silent';

interface FakeTimestampClientOptions {
  clock: Clock;
  /** Called once for each request. */
  getBehavior(): AuthorityBehavior;
}

/** Runs the app's own request encoding and verification against an in-process authority. */
export function createFakeTimestampClient({
  clock,
  getBehavior,
}: FakeTimestampClientOptions): TimestampClient {
  return createTimestampClient('timestamp.scuffproof.test', async (request) => {
    const { createRejection, grantRequest } = await import('./developmentAuthority');
    switch (getBehavior()) {
      case 'grant':
        return grantRequest(request, clock.now());
      case 'refuse':
        return createRejection('the development authority is set to refuse');
      case 'silent':
        await clock.sleep(TIMESTAMP_TIMEOUT_MS);
        return null;
    }
  });
}
