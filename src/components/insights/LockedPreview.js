import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useActions, useAppState } from '../../context/AppContext';
import { listLabResults } from '../../domain/labResults';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { HeroGradient } from '../common/HeroGradient';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ExampleChartCard } from './ExampleChartCard';

function describeEntries(resultCount, changeCount, t) {
  if (resultCount === 0) return t('insights.locked.noResults');
  const results = t('insights.locked.results', { count: resultCount });
  if (changeCount === 0) return t('insights.locked.withResults', { results });
  const changes = t('insights.locked.changes', { count: changeCount });
  return t('insights.locked.withResultsAndChanges', { results, changes });
}

export function LockedPreview() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const { heroOverlay } = useTheme();
  const labResults = useAppState((state) => state.labResults);
  const changeCount = useAppState((state) => state.doseChanges.length);
  return (
    <>
      <ExampleChartCard />
      <HeroGradient style={styles.hero}>
        <View style={[styles.lockTile, { backgroundColor: heroOverlay }]}>
          <Icon name="lock-closed" size={26} color="onHero" />
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          color="onHero"
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {t('insights.locked.title')}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {describeEntries(listLabResults(labResults, 'TSH').length, changeCount, t)}
        </Text>
        <Button
          label={t('insights.locked.unlock')}
          variant="onHero"
          onPress={() => openModal('paywall')}
          style={styles.button}
        />
      </HeroGradient>
      <Text variant="caption" color="textMuted" isCentered>
        {t('common.freeLogging')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 9, padding: 22, borderRadius: RADII.card + 4 },
  lockTile: { alignSelf: 'center', padding: 13, borderRadius: RADII.button },
  button: { marginTop: 8 },
});
