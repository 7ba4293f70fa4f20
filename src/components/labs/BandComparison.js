import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActions, useSettings } from '../../context/AppContext';
import { compareTshToBand } from '../../domain/tshBand';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { BandScale } from './BandScale';

/** A TSH result on the band's scale. Without a band, a button that opens the band's form. */
export function BandComparison({ labResult, isOnHero }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const bandPosition = compareTshToBand(labResult, useSettings());
  if (bandPosition === 'noBand') {
    return (
      <Button
        label={t('labs.scale.setBand')}
        icon="locate"
        variant={isOnHero ? 'onHero' : 'tinted'}
        isSmall
        onPress={() => openModal('tshBand')}
        style={styles.button}
      />
    );
  }
  return (
    <>
      <BandScale labResult={bandPosition ? labResult : null} isOnHero={isOnHero} />
      {!bandPosition && (
        <Text variant="caption" color={isOnHero ? 'onHeroMuted' : 'textMuted'}>
          {t('labs.scale.unknownSide')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 6 },
});
