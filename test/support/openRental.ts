import { createTestServices, type TestServices } from './createTestServices';
import { createRental } from './factories';
import { renderApp } from './renderApp';

/** Creates a rental, lets `arrange` add to it, launches the app and opens the rental's detail screen. */
export async function openRental<Arranged>(
  arrange?: (services: TestServices, rentalId: string) => Promise<Arranged>,
) {
  const services = await createTestServices();
  const rentalId = await createRental(services);
  const arranged = await arrange?.(services, rentalId);
  const app = await renderApp(services);
  await app.pressButton(/^Compact hatchback/);
  return { app, rentalId, arranged };
}
