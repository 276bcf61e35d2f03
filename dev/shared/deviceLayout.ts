/** The simulated device's files. Node and the browser use one layout, so a device can be copied. */
export function getDevicePaths(rootDirectory: string) {
  return {
    evidenceDirectory: `${rootDirectory}/evidence`,
    cacheDirectory: `${rootDirectory}/cache`,
    databasePath: `${rootDirectory}/evidence/scuffproof.sqlite`,
    installationIdPath: `${rootDirectory}/installation-id`,
  };
}
