import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useServices } from '../context/AppContext';
import { useAppFonts } from '../hooks/useAppFonts';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useHistoryLoader } from '../hooks/useHistoryLoader';
import { OnboardingFlow } from '../screens/onboarding/OnboardingFlow';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { getTopModal } from '../store/selectors';
import { ModalHost } from './ModalHost';
import { TabNavigator } from './TabNavigator';
import { ToastHost } from './ToastHost';

const ROOT_SCREENS = { onboarding: OnboardingFlow, ready: TabNavigator, recovery: RecoveryScreen };

/** Everything below the modals. Its own re-renders leave `children` alone. */
function BaseLayer({ children }) {
  const { splashScreen } = useServices();
  const isCovered = useAppState((state) => getTopModal(state) !== null);
  useHistoryLoader();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
      {!isCovered && <ToastHost />}
    </View>
  );
}

export function RootNavigator() {
  const status = useAppState((state) => state.status);
  const areFontsReady = useAppFonts();
  useAppLifecycle();

  // The splash screen is still showing.
  if (status === 'loading' || !areFontsReady) return null;

  const RootScreen = ROOT_SCREENS[status];
  return (
    <>
      <BaseLayer>
        <RootScreen />
      </BaseLayer>
      <ModalHost />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
