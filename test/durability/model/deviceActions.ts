import fc from 'fast-check';

import { runLaunchTasks } from '../device';
import { defineAction } from './defineAction';

const DAY_MS = 86_400_000;

/** The store approves the pending purchases while the app is closed. */
async function relaunchApp(model, services) {
  await services.close();
  services.billing.approvePendingPurchases();
  await runLaunchTasks(await services.relaunch());
  model.pendingProductIds.splice(0).forEach((productId) => model.deliverProduct(productId));
  model.retryTimestamps(services.conditions.get());
}

function changeClock(_model, { clock }, { durationMs, utcOffsetMinutes }) {
  clock.advance(durationMs);
  clock.setUtcOffsetMinutes(utcOffsetMinutes);
}

export const DEVICE_ACTIONS = [
  defineAction('relaunch', 3, {}, relaunchApp),
  defineAction(
    'changeNetwork',
    2,
    { isOnline: fc.boolean(), authority: fc.constantFrom('grant', 'refuse', 'silent') },
    (_model, { conditions }, changes) => conditions.update(changes),
  ),
  defineAction(
    'changeClock',
    2,
    {
      durationMs: fc.constantFrom(-3 * DAY_MS, -10_000, DAY_MS),
      utcOffsetMinutes: fc.constantFrom(-720, 0, 345, 840),
    },
    changeClock,
  ),
];
