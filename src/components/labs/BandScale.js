import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useFormatter, useSettings } from '../../context/AppContext';
import { BAND_END_PERCENT, BAND_START_PERCENT, getMarkerPercent } from '../../domain/bandScale';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../common/Text';

const MARKER_SIZE = 18;
// A limit's label is this wide and centred on its edge of the band.
const LABEL_WIDTH_PERCENT = 2 * BAND_START_PERCENT;

function getScaleColors(theme, isOnHero) {
  return isOnHero
    ? { track: theme.heroOverlay, band: theme.heroAccent, marker: theme.onHero }
    : { track: theme.chip, band: theme.bandStrong, marker: theme.primary };
}

/** The user's TSH band on a track, with a marker at `labResult` unless that is null. */
export function BandScale({ labResult, isOnHero }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const settings = useSettings();
  const colors = getScaleColors(useTheme(), isOnHero);
  const low = formatNumber(settings.tshLow);
  const high = formatNumber(settings.tshHigh);
  const labelProps = {
    variant: 'small',
    color: isOnHero ? 'onHero' : 'textMuted',
    isCentered: true,
  };
  return (
    <View accessible role="img" aria-label={t('labs.scale.label', { low, high })}>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.band, { backgroundColor: colors.band }]} />
        {labResult && (
          <View
            style={[
              styles.marker,
              { left: `${getMarkerPercent(labResult, settings)}%`, backgroundColor: colors.marker },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        <Text {...labelProps} style={styles.lowLabel}>
          {low}
        </Text>
        <Text {...labelProps} style={styles.highLabel}>
          {high}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center', marginVertical: 8, borderRadius: RADII.pill },
  band: {
    width: `${BAND_END_PERCENT - BAND_START_PERCENT}%`,
    height: 10,
    marginLeft: `${BAND_START_PERCENT}%`,
    borderRadius: RADII.pill,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
  },
  labels: { flexDirection: 'row' },
  lowLabel: { width: `${LABEL_WIDTH_PERCENT}%` },
  highLabel: {
    width: `${LABEL_WIDTH_PERCENT}%`,
    marginLeft: `${BAND_END_PERCENT - BAND_START_PERCENT - LABEL_WIDTH_PERCENT}%`,
  },
});
