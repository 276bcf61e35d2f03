import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

describe('a fresh install', () => {
  test('check 1: shows the empty state on Home', async () => {
    await renderApp();

    expect(await screen.findByText('Add your first rental')).toBeOnTheScreen();
  });

  test('check 1: shows 0 credits under Purchase options', async () => {
    await renderApp();

    expect(
      await screen.findByRole('button', { name: /Purchase options.*\b0 credits/ }),
    ).toBeOnTheScreen();
  });
});
