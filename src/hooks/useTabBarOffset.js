import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_OFFSET = 16;

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_OFFSET);
}
