import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useActions } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { useSlideInStyle } from '../../hooks/useSlideInStyle';
import { useTheme } from '../../hooks/useTheme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalTitle } from './ModalTitle';
import { Text } from './Text';

/**
 * The bottom sheet of a modal screen. `footer` stays visible above the keyboard.
 * @param {boolean} [props.isDirty] Makes Close, the scrim and Android Back ask before discarding.
 * @param {boolean} [props.isFullHeight] For content that scrolls by itself, such as a web view.
 */
export function Sheet({ title, subtitle, footer, isDirty = false, isFullHeight, children }) {
  const { t } = useTranslation();
  const { surface } = useTheme();
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle();
  const { key } = useCurrentModal();
  const { dismissTopModal, setModalDirty } = useActions();

  useEffect(() => {
    setModalDirty(key, isDirty);
  }, [isDirty, key, setModalDirty]);

  const paddingBottom = Math.max(insets.bottom, isFullHeight ? 0 : SCREEN_MARGIN);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { marginTop: insets.top + 16, paddingBottom, backgroundColor: surface },
          slideInStyle,
        ]}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <ModalTitle variant="heading" color="primary" maxFontSizeMultiplier={1.5}>
              {title}
            </ModalTitle>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={dismissTopModal} />
        </View>
        {isFullHeight ? (
          children
        ) : (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
