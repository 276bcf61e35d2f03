import { createMapboxImageProvider } from '../../src/evidence/mapboxImageProvider';

const LISBON = { lat: 38.76891, lon: -9.12943 };
const PORTO = { lat: 41.23703, lon: -8.67015 };

afterEach(() => jest.restoreAllMocks());

function stubFetch(response = new Response(Uint8Array.of(1, 2, 3))) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

function fetchMap(markers, signal = new AbortController().signal) {
  return createMapboxImageProvider('pk.test').fetchMapImage(markers, signal);
}

async function getRequest(markers) {
  const fetchStub = stubFetch();
  await fetchMap(markers);
  const url = fetchStub.mock.calls[0][0];
  const [pins, view] = url.split('/').slice(-3);
  const [lon, lat, zoom] = view.split(',').map(Number);
  return { url, pins: pins.match(/pin-[^)]+\)/g), view: { lon, lat, zoom } };
}

/** The slippy-map projection with Mapbox's 512-pixel tiles, relative to the image's top left. */
function projectToImage({ lat, lon }, view) {
  const worldSize = 512 * 2 ** view.zoom;
  const toY = (latitude) => -Math.log(Math.tan(Math.PI / 4 + (latitude * Math.PI) / 360));
  const lonOffset = ((lon - view.lon + 540) % 360) - 180;
  return {
    x: 300 + (lonOffset / 360) * worldSize,
    y: 200 + ((toY(lat) - toY(view.lat)) / (2 * Math.PI)) * worldSize,
  };
}

test('the request holds only coordinates, longitude first, and the token', async () => {
  const { url } = await getRequest([{ ...LISBON, stageKind: 'pickup' }]);

  expect(url).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/static/pin-l-p+c37b1e(-9.12943,38.76891)' +
      '/-9.12943,38.76891,16.00/600x400@2x?access_token=pk.test',
  );
});

test('photos of one stage at one spot share a pin', async () => {
  const pickup = { ...LISBON, stageKind: 'pickup' };

  const { pins } = await getRequest([pickup, pickup, { ...LISBON, stageKind: 'return' }]);

  expect(pins).toHaveLength(2);
});

test.each([
  ['different cities', LISBON, PORTO],
  ['different continents', LISBON, { lat: -33.9399, lon: 151.1753 }],
  ['either side of the 180th meridian', { lat: -16.8, lon: 179.9 }, { lat: -16.7, lon: -179.9 }],
])('the view shows a pickup and a return in %s', async (_name, pickupLocation, returnLocation) => {
  const { view } = await getRequest([
    { ...pickupLocation, stageKind: 'pickup' },
    { ...returnLocation, stageKind: 'return' },
  ]);

  const points = [projectToImage(pickupLocation, view), projectToImage(returnLocation, view)];
  expect(Math.max(...points.map(({ x }) => Math.abs(x - 300)))).toBeLessThan(250);
  expect(Math.max(...points.map(({ y }) => Math.abs(y - 200)))).toBeLessThan(150);
  expect(Math.hypot(points[0].x - points[1].x, points[0].y - points[1].y)).toBeGreaterThan(250);
});

test('500 scattered locations fit the limit of 8,192 URL characters', async () => {
  const markers = Array.from({ length: 500 }, (_value, index) => ({
    lat: -40 - Math.floor(index / 25),
    lon: -100 - (index % 25),
    stageKind: 'pickup',
  }));

  expect((await getRequest(markers)).url.length).toBeLessThanOrEqual(8_192);
});

test('a polar latitude is clamped to the range that Mapbox accepts', async () => {
  const { pins } = await getRequest([{ lat: 89, lon: 10, stageKind: 'pickup' }]);

  expect(pins).toEqual(['pin-l-p+c37b1e(10.00000,85.05110)']);
});

test('the response body is returned as bytes', async () => {
  stubFetch();

  expect([...(await fetchMap([{ ...LISBON, stageKind: 'pickup' }]))]).toEqual([1, 2, 3]);
});

test('the request is abortable and sends no cookies', async () => {
  const fetchStub = stubFetch();
  const { signal } = new AbortController();

  await fetchMap([{ ...LISBON, stageKind: 'pickup' }], signal);

  expect(fetchStub.mock.calls[0][1]).toEqual({ signal, credentials: 'omit' });
});

test('a refusal rejects with its HTTP status', async () => {
  stubFetch(new Response('{"message":"Not Authorized"}', { status: 401 }));

  await expect(fetchMap([{ ...LISBON, stageKind: 'pickup' }])).rejects.toThrow('HTTP 401');
});
