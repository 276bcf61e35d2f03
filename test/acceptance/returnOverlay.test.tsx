import { screen, within } from '@testing-library/react-native';

import { openCapture } from '../support/captureDriver';
import { createRentalFixture } from '../support/createRentalFixture';

/** A derived image's file is named after its photo. */
async function findImageUri(container, label) {
  const image = await within(container).findByLabelText(label);
  return image.props.source[0].uri;
}

test('check 4: at return, the front left wheel shows its pickup photo, and a tap overlays it at 40%', async () => {
  const fixture = await createRentalFixture();
  await fixture.takePhoto({ slotKey: 'exterior_front' });
  const wheelPhoto = await fixture.takePhoto({ slotKey: 'wheel_front_left' });
  await fixture.finishStage();
  const app = await openCapture(fixture);

  await app.pressButton(/^Front left wheel · Remaining/);
  const thumbnail = screen.getByLabelText('Overlay pickup photo');
  expect(await findImageUri(thumbnail, 'Pickup')).toContain(wheelPhoto.id);
  expect(screen.queryByTestId('pickup-overlay')).toBeNull();

  await app.user.press(thumbnail);
  const overlay = screen.getByTestId('pickup-overlay');
  expect(overlay).toHaveStyle({ opacity: 0.4 });
  expect(await findImageUri(overlay, 'Pickup photo over the camera')).toContain(wheelPhoto.id);
});
