import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {
  useActions,
  useAppState,
  useFormatter,
  useServices,
  useSettings,
} from '../../context/AppContext';
import { getDoseForDate } from '../../domain/doseChanges';
import { getDoseLog } from '../../domain/doseLogs';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../common/Button';
import { DoseCircle } from './DoseCircle';
import { LastMarkedRow } from './LastMarkedRow';
import { LateDoseOffer } from './LateDoseOffer';

const SPRING = { damping: 9, stiffness: 180, mass: 0.8 };

export function DoseCard({ doseDate }) {
  const { t } = useTranslation();
  const { formatClockTime, formatDose, formatDoseLog } = useFormatter();
  const { haptics } = useServices();
  const { deleteDose, markDoseTaken, openModal } = useActions();
  const { mode, doseTime } = useSettings();
  const doseLog = useAppState((state) => getDoseLog(state.months, doseDate));
  const doseMcg = useAppState((state) => getDoseForDate(state, doseDate));
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const details = doseLog
    ? formatDoseLog(doseLog)
    : `${formatDose(doseMcg)} · ${formatClockTime(doseTime)}`;

  const [markDose] = useAsyncAction(async () => {
    const result = await markDoseTaken();
    haptics.confirmAction();
    scale.set(withSequence(withTiming(0.92, { duration: 70 }), withSpring(1, SPRING)));
    AccessibilityInfo.announceForAccessibility(
      t('today.markedAnnouncement', { details: formatDoseLog(result.doseLog) }),
    );
  }, 'errors.doseSaveFailed');

  function confirmUndo() {
    openModal('confirm', {
      title: t('today.undo.title'),
      message: t('today.undo.message', { details }),
      confirmLabel: t('today.undo.confirm'),
      onConfirm: () => deleteDose(doseDate),
    });
  }

  return (
    <View style={styles.card}>
      <Animated.View style={springStyle}>
        <DoseCircle
          isTaken={Boolean(doseLog)}
          isBedtime={mode === 'bedtime'}
          details={details}
          onPress={doseLog ? confirmUndo : markDose}
        />
      </Animated.View>
      {doseLog ? (
        <View style={styles.actions}>
          <Button
            label={t('today.changeTime')}
            icon="time-outline"
            variant="tinted"
            isSmall
            onPress={() => openModal('doseTime', { doseLog })}
            style={styles.action}
          />
          <Button
            label={t('today.undo.button')}
            icon="arrow-undo-outline"
            variant="tinted"
            isSmall
            onPress={confirmUndo}
            style={styles.action}
          />
        </View>
      ) : (
        <LastMarkedRow />
      )}
      <LateDoseOffer doseDate={doseDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '48%' },
});
