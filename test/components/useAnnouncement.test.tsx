import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice, TextField } from '../../src/components/ui';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('an error notice is spoken', () => {
  render(<Notice tone="error" message="The save failed." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The save failed.');
});

test('an informative notice is not spoken', () => {
  render(<Notice tone="info" message="Credits stay on this phone." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a field’s error is spoken with its label', () => {
  render(<TextField label="Vehicle" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Vehicle: Enter a name.');
});
