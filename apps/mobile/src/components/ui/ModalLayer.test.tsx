import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';

import { ModalLayer } from './ModalLayer';

function renderLayer(platform, onRequestClose = () => {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <ModalLayer onRequestClose={onRequestClose}>
      <Text>Content</Text>
    </ModalLayer>
  );
}

test('iOS shows the content without a native modal, which could not stack', () => {
  renderLayer('ios');

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('iOS closes the keyboard of the screen below', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderLayer('ios');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the back button on Android asks to close', () => {
  const onRequestClose = jest.fn();
  renderLayer('android', onRequestClose);

  fireEvent(screen.getByText('Content'), 'requestClose');

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});
