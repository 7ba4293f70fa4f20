import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { HeroGradient } from '../common/HeroGradient';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CIRCLE_SIZE = 196;
// The circle grows with the text up to this factor, at which it still fits a 320-point screen.
const MAX_SCALE = 1.3;

function CircleText(props) {
  return <Text maxFontSizeMultiplier={MAX_SCALE} isCentered {...props} />;
}

export function DoseCircle({ isTaken, isBedtime, details, onPress }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const size = CIRCLE_SIZE * Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const circleStyle = [styles.circle, { width: size, height: size }];
  const label = t(isTaken ? 'today.taken' : 'today.markTaken');

  const haloStyle = { backgroundColor: theme.band, boxShadow: theme.floatingShadow };
  const takenStyle = { backgroundColor: theme.surfaceTint, borderColor: theme.primary };

  return (
    <Touchable
      aria-label={`${label}, ${details}`}
      onPress={onPress}
      style={[styles.halo, !isTaken && haloStyle]}
    >
      {isTaken ? (
        <View style={[circleStyle, styles.taken, takenStyle, { boxShadow: theme.floatingShadow }]}>
          <Icon name="checkmark-circle" size={52} />
          <CircleText variant="largeHeading" color="primary">
            {label}
          </CircleText>
          <CircleText color="primary">{details}</CircleText>
        </View>
      ) : (
        <HeroGradient start={[0.8, 1]} end={[0.2, 0]} style={circleStyle}>
          {isBedtime ? (
            <Icon name="moon" size={40} color="onHero" />
          ) : (
            <Logo size={46} color="onHero" />
          )}
          <CircleText variant="largeHeading" color="onHero">
            {label}
          </CircleText>
          <CircleText color="onHero">{details}</CircleText>
        </HeroGradient>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 10, borderRadius: RADII.pill },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    paddingBottom: 8,
    borderRadius: RADII.pill,
  },
  taken: { borderWidth: 3 },
});
