import { openServices } from '../../../src/services/openServices';
import { deletePhoto } from '../../../src/services/photos/deletePhoto';
import { createRental, takePhoto } from '../../support/factories';
import { arrangeShot, prepareCameraFile, saveShot } from './shots';
import { testEveryFault } from './testEveryFault';

testEveryFault('launch recovery of a pending save and a pending deletion', {
  async arrange(services) {
    const rentalId = await createRental(services);
    const photo = await takePhoto(services, { rentalId, slotKey: 'odometer' });
    return { reference: { rentalId, photoId: photo.id }, shot: await arrangeShot(rentalId) };
  },
  async prepare(services, { reference, shot }) {
    const remove = jest.spyOn(services.platform.files, 'remove');
    remove.mockRejectedValue(new Error('EIO'));
    await deletePhoto(services.context, reference);
    await prepareCameraFile(services, shot);
    await expect(saveShot(services, shot)).rejects.toThrow('EIO');
    remove.mockRestore();
  },
  async act(services) {
    services.context = await openServices(services.platform);
  },
  expectedState: { rentals: [{ photos: [{ slotKey: 'exterior_front' }] }] },
});
