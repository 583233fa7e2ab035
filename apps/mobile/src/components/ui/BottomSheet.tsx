import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { ToastOutlet } from './toast/ToastOutlet';

const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content, and gives the sheet a fixed, full height. */
  searchField?: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  searchField,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      // `onClose` can ask a question and leave the sheet open.
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <ModalLayer onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, !!searchField && styles.fullHeight, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />
              </View>
            </GestureDetector>
            {searchField && <View style={styles.searchField}>{searchField}</View>}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastOutlet isForErrorsOnly />
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      backgroundColor: colors.surface,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    fullHeight: { flexGrow: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingLeft: spacing.screen,
    },
    title: { flex: 1 },
    searchField: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
    content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  })
);
