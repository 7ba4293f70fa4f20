import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen';
import { DoseCard } from '../components/today/DoseCard';
import { DoseCountdowns } from '../components/today/DoseCountdowns';
import { MealCountdown } from '../components/today/MealCountdown';
import { TodayHeader } from '../components/today/TodayHeader';
import { useSettings } from '../context/AppContext';
import { useDoseDate } from '../hooks/useCurrentTime';
import { useTheme } from '../hooks/useTheme';

export function TodayScreen() {
  const { surfaceTint, background } = useTheme();
  const { mode } = useSettings();
  const doseDate = useDoseDate();
  return (
    <Screen
      backdrop={<LinearGradient colors={[surfaceTint, background]} style={styles.backdrop} />}
    >
      <TodayHeader doseDate={doseDate} />
      <DoseCard doseDate={doseDate} />
      {mode === 'bedtime' ? <MealCountdown /> : <DoseCountdowns />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 180 },
});
