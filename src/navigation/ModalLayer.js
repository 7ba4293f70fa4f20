import { memo, useEffect, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MODAL_TRANSITION_MS } from '../constants/theme';
import { useActions } from '../context/AppContext';
import { ModalContext } from '../context/ModalContext';
import { useTheme } from '../hooks/useTheme';
import { MODAL_SCREENS } from './modalScreens';

const TRANSITION = { duration: MODAL_TRANSITION_MS, easing: Easing.out(Easing.cubic) };

/** One entry of the modal stack: its scrim, its transition and its screen. */
export const ModalLayer = memo(function ModalLayer({ modalKey, name, params, isClosing, isTop }) {
  const { scrim } = useTheme();
  const { closeModal, dismissTopModal, removeModal } = useActions();
  const transitionProgress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: transitionProgress.get() }));

  useEffect(() => {
    Keyboard.dismiss();
    transitionProgress.set(withTiming(isClosing ? 0 : 1, TRANSITION));
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(() => removeModal(modalKey), MODAL_TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, modalKey, removeModal, transitionProgress]);

  const modal = useMemo(
    () => ({ key: modalKey, close: () => closeModal(modalKey), transitionProgress }),
    [closeModal, modalKey, transitionProgress],
  );

  const ModalScreen = MODAL_SCREENS[name];
  return (
    <View
      aria-hidden={!isTop}
      onAccessibilityEscape={dismissTopModal}
      style={[StyleSheet.absoluteFill, styles.layer, !isTop && styles.inactive]}
    >
      <Animated.View
        // The second tap of a double tap lands on the scrim while the modal is still opening.
        onStartShouldSetResponder={() => transitionProgress.get() === 1}
        onResponderRelease={dismissTopModal}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, scrimStyle]}
      />
      <ModalContext value={modal}>
        <ModalScreen {...params} />
      </ModalContext>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  // A closing layer absorbs touches, so a double tap reaches neither it nor the layer below.
  inactive: { pointerEvents: 'box-only' },
});
