import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../components/common/ListGroup';
import { Screen } from '../components/common/Screen';
import { DoseChangesRow } from '../components/doseChanges/DoseChangesRow';
import { DoseCard } from '../components/today/DoseCard';
import { DoseCountdowns } from '../components/today/DoseCountdowns';
import { HealthSection } from '../components/today/HealthSection';
import { LatestTshSection } from '../components/today/LatestTshSection';
import { MealCountdown } from '../components/today/MealCountdown';
import { SymptomSection } from '../components/today/SymptomSection';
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
      <SymptomSection />
      <LatestTshSection />
      <HealthSection />
      <ListGroup>
        <DoseChangesRow tone="breakfast" />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 180 },
});
