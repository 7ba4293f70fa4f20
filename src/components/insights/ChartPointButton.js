import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';

const TARGET_RADIUS = MIN_TARGET_SIZE / 2;

/**
 * The touch target of one chart point. Targets of close points overlap, so `onPressAt` receives
 * the chart position where the touch began; for a screen reader, that of the point itself.
 */
export function ChartPointButton({ point, isSelected, onPressAt }) {
  const { t, formatDate, formatLabValue } = useFormatter();
  const { primary } = useTheme();
  const touchStartRef = useRef({});
  const { labResult } = point;
  const left = point.x - TARGET_RADIUS;
  const top = point.y - TARGET_RADIUS;

  function recordTouchStart({ nativeEvent: { locationX, locationY } }) {
    touchStartRef.current = { locationX, locationY };
  }

  function reportPress() {
    const { locationX = TARGET_RADIUS, locationY = TARGET_RADIUS } = touchStartRef.current;
    touchStartRef.current = {};
    onPressAt({ x: left + locationX, y: top + locationY });
  }

  return (
    <Pressable
      role="button"
      aria-label={t('insights.trend.point', {
        value: formatLabValue(labResult),
        unit: labResult.unit,
        date: formatDate(labResult.date),
      })}
      aria-expanded={isSelected}
      onPressIn={recordTouchStart}
      onPress={reportPress}
      style={[styles.target, { left, top }]}
    >
      {({ pressed }) =>
        (pressed || isSelected) && (
          <>
            <View style={[styles.circle, styles.highlight, { backgroundColor: primary }]} />
            <View style={[styles.circle, styles.center, { backgroundColor: primary }]} />
          </>
        )
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
  },
  // locationX is relative to the touched view, so the circles must not receive touches.
  circle: { position: 'absolute', borderRadius: RADII.pill, pointerEvents: 'none' },
  highlight: { width: 22, height: 22, opacity: 0.2 },
  center: { width: 9, height: 9 },
});
