import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  /** Called by Android's back button. */
  onRequestClose: () => void;
}

/**
 * Draws `children` above every screen and every earlier layer. On iOS, a `Modal` silently fails
 * to appear while another is open or closing, which would hide a new concern from its author.
 */
export function ModalLayer({
  onRequestClose,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactElement {
  useLayoutEffect(() => {
    // Unlike a modal, an overlay leaves the keyboard of the screen below open.
    if (Platform.OS === 'ios') {
      Keyboard.dismiss();
    }
  }, []);

  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
