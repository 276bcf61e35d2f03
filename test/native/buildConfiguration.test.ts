import { getBuildConfiguration } from '../../src/native/buildConfiguration';

function setVariables(authorityUrl, accessToken) {
  process.env.EXPO_PUBLIC_TIMESTAMP_AUTHORITY_URL = authorityUrl;
  process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = accessToken;
}

afterEach(() => setVariables('', ''));

test('empty variables select Sectigo and no map', () => {
  setVariables('', '');

  expect(getBuildConfiguration()).toEqual({
    timestampAuthorityUrl: 'https://timestamp.sectigo.com',
    mapboxAccessToken: null,
  });
});

test('uses the configured authority and token', () => {
  setVariables('https://authority.invalid', 'pk.example');

  expect(getBuildConfiguration()).toEqual({
    timestampAuthorityUrl: 'https://authority.invalid',
    mapboxAccessToken: 'pk.example',
  });
});
