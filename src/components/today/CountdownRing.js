import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormatter } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { describeCountdown, getRingReadout } from './countdownText';

const MAX_SCALE = 1.4;
const SIZES = {
  small: { diameter: 84, strokeWidth: 7, variant: 'heading', longValueVariant: 'button' },
  large: { diameter: 128, strokeWidth: 10, variant: 'title', longValueVariant: 'largeHeading' },
};

function RingText(props) {
  return <Text maxFontSizeMultiplier={MAX_SCALE} numberOfLines={1} {...props} />;
}

function getFillPercent({ status, gapMin, remainingMin }) {
  if (status === 'notStarted') return 0;
  if (status === 'done') return 100;
  // A started ring shows a dot from its first second.
  return Math.max(1, 100 * (1 - remainingMin / gapMin));
}

export function CountdownRing({ countdown, size = 'small' }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { foreground, track } = useTheme()[countdown.gap.tone];
  const { fontScale } = useWindowDimensions();
  const Ring = useReducedMotion() ? CircularProgress : AnimatedCircularProgress;
  const { diameter, strokeWidth, variant, longValueVariant } = SIZES[size];

  function renderContent() {
    if (countdown.status === 'done') {
      return (
        <>
          <Icon name="checkmark" size={diameter / 3.4} color={foreground} />
          <RingText variant="label" color={foreground}>
            {t('gaps.done')}
          </RingText>
        </>
      );
    }
    const { value, unit } = getRingReadout(countdown, formatter);
    return (
      <>
        <RingText
          variant={value.length > 2 ? longValueVariant : variant}
          color={foreground}
          isTabular
        >
          {value}
        </RingText>
        <RingText variant="small" color={foreground} style={styles.unit}>
          {unit}
        </RingText>
      </>
    );
  }

  return (
    <View accessible role="timer" aria-label={describeCountdown(countdown, formatter)}>
      <Ring
        size={diameter * Math.min(Math.max(fontScale, 1), MAX_SCALE)}
        width={strokeWidth}
        fill={getFillPercent(countdown)}
        rotation={0}
        lineCap="round"
        tintColor={foreground}
        backgroundColor={track}
      >
        {renderContent}
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { marginTop: -3 },
});
