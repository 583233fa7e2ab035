import { fireEvent, render, screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import { TextField } from './TextField';

function getBorderView() {
  return screen.root.findAllByType('View').at(-1);
}

test('a focused field has the primary border', () => {
  render(<TextField label="Name" />);

  fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(getBorderView()).toHaveStyle({ borderColor: lightColors.primary });
});

test('a field that loses focus has the plain border again', () => {
  render(<TextField label="Name" />);
  fireEvent(screen.getByLabelText('Name'), 'focus');

  fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(getBorderView()).toHaveStyle({ borderColor: lightColors.controlBorder });
});
