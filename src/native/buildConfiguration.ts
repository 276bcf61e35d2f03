const DEFAULT_TIMESTAMP_AUTHORITY_URL = 'https://timestamp.sectigo.com';

export interface BuildConfiguration {
  timestampAuthorityUrl: string;
  mapboxAccessToken: string | null;
}

/** The bundler inlines each `process.env.EXPO_PUBLIC_` expression. An empty value counts as unset. */
export function getBuildConfiguration(): BuildConfiguration {
  return {
    timestampAuthorityUrl:
      process.env.EXPO_PUBLIC_TIMESTAMP_AUTHORITY_URL || DEFAULT_TIMESTAMP_AUTHORITY_URL,
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN || null,
  };
}
