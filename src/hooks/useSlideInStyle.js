import { useWindowDimensions } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useCurrentModal } from '../context/ModalContext';

/** An animated style that slides the current modal's content up from below the screen. */
export function useSlideInStyle() {
  const { height } = useWindowDimensions();
  const { transitionProgress } = useCurrentModal();
  return useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - transitionProgress.get()) * height }],
  }));
}
