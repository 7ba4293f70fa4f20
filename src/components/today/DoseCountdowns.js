import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useSettings } from '../../context/AppContext';
import { getDoseCountdowns } from '../../domain/countdowns';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Section } from '../common/Section';
import { CountdownCard } from './CountdownCard';
import { NudgeTime } from './NudgeTime';

export function DoseCountdowns() {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isCompact = useIsCompactLayout();
  const months = useAppState((state) => state.months);
  const countdowns = getDoseCountdowns({ months, settings: useSettings() }, now);

  return (
    <Section
      icon="hourglass-outline"
      title={t('today.afterTablet')}
      accessory={<NudgeTime now={now} />}
    >
      <View style={[styles.cards, !isCompact && styles.columns]}>
        {countdowns.map((countdown) => (
          <CountdownCard key={countdown.gap.name} countdown={countdown} isRow={isCompact} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  columns: { flexDirection: 'row' },
});
