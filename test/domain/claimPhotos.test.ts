import { getClaimPhotos } from '../../src/domain/claimPhotos';
import { addDamage, addPhoto, createRecord } from '../report/recordBuilder';

test('lists the zone’s damage photos before its views', () => {
  const record = createRecord();
  const view = addPhoto(record, 'pickup', 'exterior_front');
  const { photo: damagePhoto } = addDamage(record, 'return', 'bonnet');

  expect(getClaimPhotos(record, 'bonnet')).toEqual([damagePhoto, view]);
});

test('lists the clearest view first', () => {
  const record = createRecord();
  const wideView = addPhoto(record, 'pickup', 'exterior_front');
  const closeView = addPhoto(record, 'pickup', 'glass_windscreen');

  expect(getClaimPhotos(record, 'windscreen')).toEqual([closeView, wideView]);
});

test('leaves out the photos of other zones', () => {
  const record = createRecord();
  addPhoto(record, 'pickup', 'exterior_rear');
  addDamage(record, 'pickup', 'boot_lid');

  expect(getClaimPhotos(record, 'bonnet')).toEqual([]);
});
