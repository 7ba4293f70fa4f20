import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Card } from '../components/common/Card';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { RADII, SCREEN_MARGIN } from '../constants/theme';
import { useActions, useAppState } from '../context/AppContext';
import { useTheme } from '../hooks/useTheme';

const TOAST_TYPES = {
  success: { icon: 'checkmark-circle', color: 'primary', durationMs: 2500 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
};

function ToastCard({ type, message }) {
  const { icon, color } = TOAST_TYPES[type];
  const theme = useTheme();
  return (
    <Card style={[styles.card, { borderColor: theme[color], boxShadow: theme.floatingShadow }]}>
      <Icon name={icon} size={22} color={color} />
      <Text role="alert" variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

function renderToast({ type, text1 }) {
  return text1 ? <ToastCard type={type} message={text1} /> : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };
const NO_ANIMATION = { type: 'timing', duration: 0 };

/**
 * Shows the store's toast. A native Modal covers the root host, so exactly one host is mounted:
 * inside the Modal while one is open, else at the root. A toast carries over between the two.
 */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  const { clearToast } = useActions();
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const { type, message } = toast;
    const visibilityTime = TOAST_TYPES[type].durationMs;
    Toast.show({ type, text1: message, visibilityTime, onHide: clearToast });
    AccessibilityInfo.announceForAccessibility(message);
  }, [clearToast, toast]);

  return (
    toast && <Toast config={TOAST_CONFIG} animationConfig={animationConfig} topOffset={top + 12} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.button,
    // A toast can cover a sheet's Close button, which must stay usable.
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
