import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  useActions,
  useAppState,
  useFormatter,
  useServices,
  useSettings,
} from '../../context/AppContext';
import { getMealCountdown } from '../../domain/countdowns';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatMealMark } from '../../i18n/entryText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { SourceBadge } from '../common/SourceBadge';
import { Text } from '../common/Text';
import { TextLink } from '../common/TextLink';
import { CountdownRing } from './CountdownRing';
import { getStatusText } from './countdownText';
import { NudgeTime } from './NudgeTime';

export function MealCountdown() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { markMeal, openModal } = useActions();
  const now = useCurrentTime();
  const isCompact = useIsCompactLayout();
  const months = useAppState((state) => state.months);
  const countdown = getMealCountdown({ months, settings: useSettings() }, now);
  const { gap, status, start: mealMark } = countdown;
  const { foreground } = useTheme()[gap.tone];
  const hasMeal = status !== 'notStarted';

  const [markLastMeal] = useAsyncAction(async () => {
    await markMeal();
    haptics.confirmAction();
    AccessibilityInfo.announceForAccessibility(t('today.meal.marked'));
  });

  return (
    <Section
      icon="hourglass-outline"
      title={t('gaps.name.meal')}
      accessory={<SourceBadge sourceId={gap.sourceId} />}
    >
      <Card tone={gap.tone} style={[styles.card, !isCompact && styles.row]}>
        <CountdownRing countdown={countdown} size="large" />
        <View style={[styles.details, isCompact ? styles.stackedDetails : styles.rowDetails]}>
          <Text variant={hasMeal ? 'heading' : 'button'}>
            {hasMeal ? getStatusText(countdown, formatter) : t('today.meal.none')}
          </Text>
          <View style={styles.mealTime}>
            <Text variant="caption" color="textMuted" style={styles.caption}>
              {hasMeal ? formatMealMark(mealMark, formatter) : t('today.meal.hint')}
            </Text>
            {hasMeal && (
              <TextLink
                label={t('today.meal.change')}
                aria-label={t('today.meal.changeLabel')}
                color={foreground}
                onPress={() => openModal('meal', { mealMark })}
              />
            )}
          </View>
          <NudgeTime now={now} />
          <Button
            label={t('today.meal.button')}
            icon={gap.icon}
            variant="meal"
            isSmall
            onPress={markLastMeal}
            style={styles.button}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 16 },
  row: { flexDirection: 'row' },
  details: { gap: 2 },
  rowDetails: { flex: 1 },
  stackedDetails: { alignSelf: 'stretch', alignItems: 'center' },
  mealTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  caption: { flexShrink: 1 },
  button: { alignSelf: 'stretch', marginTop: 11 },
});
