import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useActions } from '../context/AppContext';
import { useDoseDate } from './useCurrentTime';

/** Runs the foreground work on launch, on each return to the app, and at each rollover. */
export function useAppLifecycle() {
  const { enterForeground, leaveForeground } = useActions();
  const doseDate = useDoseDate();

  useEffect(() => {
    function applyAppState(appState) {
      if (appState === 'active') enterForeground();
      if (appState === 'background') leaveForeground();
    }
    enterForeground();
    // iOS also launches the app in the background, to deliver a watch entry.
    if (AppState.currentState === 'background') leaveForeground();
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, [doseDate, enterForeground, leaveForeground]);
}
