import { fireEvent, screen } from '@testing-library/react-native';

import { createExportFixture } from '../../support/createExportFixture';
import { readSharedPdf, waitForShare } from '../../support/exportDriver';
import { renderApp } from '../../support/renderApp';

async function chooseZone(app, name) {
  await app.user.press(await screen.findByText('List'));
  await app.user.press(await screen.findByText(name));
}

async function openClaim(zoneName, fixtureOptions) {
  const app = await renderApp((await createExportFixture(fixtureOptions)).services);
  await app.pressButton(/Compact hatchback/);
  await app.pressButton(/Answer a claim/);
  await screen.findByText('Which part is the claim about?');
  await chooseZone(app, zoneName);
  return app;
}

const editMessage = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Message'), text);

test('choosing a zone shows the photos of it', async () => {
  await openClaim('Bonnet');

  expect(await screen.findByText('1 photo of the bonnet')).toBeOnTheScreen();
  expect(screen.getByText('Return · Not captured')).toBeOnTheScreen();
});

test('a zone that no photo shows has nothing to share', async () => {
  await openClaim('Roof');

  expect(await screen.findByText('No photo shows the roof')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF and message' })).toBeNull();
});

test('the PDF is shared with the edited message', async () => {
  const app = await openClaim('Bonnet');
  await editMessage('Please see the PDF.');

  await app.pressButton('Share PDF and message');

  const share = await waitForShare(app);
  expect(share.message).toBe('Please see the PDF.');
  expect((await readSharedPdf(share)).text).toContain('Bonnet');
});

test('Copy puts the message on the clipboard', async () => {
  const app = await openClaim('Bonnet');

  await app.pressButton('Copy message');

  await screen.findByText('Copied');
  expect(app.platform.clipboard.copyText).toHaveBeenCalledWith(
    expect.stringContaining('your claim for the bonnet'),
  );
});

test('an edited message survives a look at another zone', async () => {
  const app = await openClaim('Bonnet');
  await editMessage('My own words');

  await app.pressButton('Bonnet');
  await chooseZone(app, 'Boot lid');
  await app.pressButton('Boot lid');
  await chooseZone(app, 'Bonnet');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('My own words');
});

test('leaving with an edited message that was not shared asks first', async () => {
  const app = await openClaim('Bonnet');
  await editMessage('My own words');

  await app.pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a locked rental says that the PDF has a watermark', async () => {
  await openClaim('Bonnet', { isUnlocked: false });

  expect(await screen.findByText(/has a preview watermark/)).toBeOnTheScreen();
});
