/** Fetches one of the routes in dev/server/previewRoutes.ts. */
export async function fetchFromServer(route: string): Promise<Response> {
  const response = await fetch(`/preview/${route}`);
  if (!response.ok) {
    throw new Error(`/preview/${route} failed: ${await response.text()}`);
  }
  return response;
}
