import { StyleSheet, View } from 'react-native';
import { useFormatter, useSettings } from '../../context/AppContext';
import { compareTshToBand } from '../../domain/tshBand';
import { Measurement } from '../common/Measurement';
import { BandBadge } from './BandBadge';

/** A result's value in large type. TSH has its band badge beside it. */
export function ResultValueRow({ labResult, isOnHero }) {
  const { formatLabValue } = useFormatter();
  const settings = useSettings();
  return (
    <View style={styles.row}>
      <Measurement value={formatLabValue(labResult)} unit={labResult.unit} isOnHero={isOnHero} />
      {labResult.test === 'TSH' && (
        <BandBadge bandPosition={compareTshToBand(labResult, settings)} isOnHero={isOnHero} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
