import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  /** Moves the VoiceOver or TalkBack cursor to `view`, a mounted host component. */
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
