import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { ModalTitle } from '../../components/common/ModalTitle';
import { Text } from '../../components/common/Text';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useCurrentModal } from '../../context/ModalContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../hooks/useTheme';

/** Asks before a destructive step. If `onConfirm` rejects, it stays open under an error toast. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm }) {
  const { t } = useTranslation();
  const { surface, border } = useTheme();
  const { close, transitionProgress } = useCurrentModal();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: transitionProgress.get() }));
  const [confirmAndClose, isBusy] = useAsyncAction(async () => {
    await onConfirm();
    close();
  });

  return (
    <SafeAreaView style={styles.container}>
      <Animated.View
        style={[styles.dialog, { backgroundColor: surface, borderColor: border }, fadeStyle]}
      >
        <ScrollView
          bounces={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <ModalTitle variant="heading" color="primary" maxFontSizeMultiplier={1.5} isCentered>
            {title}
          </ModalTitle>
          <Text color="textMuted" isCentered style={styles.message}>
            {message}
          </Text>
          <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={confirmAndClose} />
          <Button label={cancelLabel ?? t('common.keep')} variant="tinted" onPress={close} />
        </ScrollView>
      </Animated.View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: 24, pointerEvents: 'box-none' },
  dialog: { flexShrink: 1, borderRadius: RADII.sheet, borderWidth: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 26 },
  message: { marginBottom: 12 },
});
