import { openServices } from '../../src/services/openServices';

/**
 * Simulates process death: `operation` stops for good after its first call of `files[methodName]`
 * has taken effect, so none of its cleanup runs. The services are then launched again.
 */
export async function interruptAfterCall(services, methodName, operation) {
  const { files } = services.platform;
  const method = files[methodName];
  await services.context.backgroundTasks.waitUntilIdle();
  await new Promise((resolve, reject) => {
    jest.spyOn(files, methodName).mockImplementationOnce(async (...args) => {
      resolve(await method(...args));
      await new Promise(() => {});
    });
    operation(services.context).catch(reject);
  });
  services.context = await openServices(services.platform);
}
