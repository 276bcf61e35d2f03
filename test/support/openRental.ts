import { getRentalRecord } from '../../src/services/rentals/getRentalRecord';
import { createRentalFixture } from './createRentalFixture';
import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Creates a rental, lets `arrange` add to it, launches the app and opens the rental's detail screen. */
export async function openRental<Arranged>(
  arrange?: (services: TestServices, rentalId: string) => Promise<Arranged>,
) {
  const fixture = await createRentalFixture();
  const { services, rentalId } = fixture;
  const arranged = await arrange?.(services, rentalId);
  return { app: await openRentalDetail(fixture), rentalId, arranged };
}

/** Launches the app on the device of `fixture` and opens its rental's detail screen. */
export async function openRentalDetail(fixture, options?) {
  const app = await renderApp(fixture.services, options);
  await app.pressButton(/^Compact hatchback/);
  return { ...app, readRecord: () => app.read(getRentalRecord, fixture.rentalId) };
}
