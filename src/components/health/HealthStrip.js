import { StyleSheet, View } from 'react-native';
import { useFormatter, useSettings } from '../../context/AppContext';
import { getDayDifference } from '../../domain/dates';
import { convertWeight, HEALTH_SAMPLE_TYPES } from '../../domain/healthSamples';
import { useCalendarDate } from '../../hooks/useCurrentTime';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const ICONS = { weight: 'scale-outline', sleep: 'moon-outline', restingHR: 'heart-outline' };

function formatSample({ type, value }, weightUnit, { t, formatDuration, formatNumber }) {
  if (type === 'weight') {
    return `${formatNumber(convertWeight(value, weightUnit), 1)} ${weightUnit}`;
  }
  if (type === 'sleep') return formatDuration(Math.round(value));
  return t('health.heartRate', { value: Math.round(value) });
}

function HealthMetric({ type, sample, isRow }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { weightUnit } = useSettings();
  const calendarDate = useCalendarDate();

  const name = t(`health.types.${type}`);
  const valueText = sample ? formatSample(sample, weightUnit, formatter) : t('health.noValue');
  const ageDays = sample ? getDayDifference(sample.date, calendarDate) : 0;
  const captions = ageDays > 0 ? [name, t('health.age', { count: ageDays })] : [name];
  const accessibilityProps = {
    accessible: true,
    role: 'group',
    'aria-label': [...captions, valueText].join(', '),
  };

  if (isRow) {
    return (
      <ListRow
        icon={ICONS[type]}
        title={valueText}
        subtitle={captions.join(' · ')}
        {...accessibilityProps}
      />
    );
  }
  return (
    <Card style={styles.tile} {...accessibilityProps}>
      <Icon name={ICONS[type]} size={22} />
      <Text variant="section" color={sample ? 'text' : 'textMuted'} isCentered>
        {valueText}
      </Text>
      <Text variant="small" color="textMuted" isCentered>
        {captions.join('\n')}
      </Text>
    </Card>
  );
}

export function HealthStrip({ samples }) {
  const isCompact = useIsCompactLayout();
  const metrics = HEALTH_SAMPLE_TYPES.map((type) => (
    <HealthMetric
      key={type}
      type={type}
      sample={samples.find((sample) => sample.type === type)}
      isRow={isCompact}
    />
  ));
  return isCompact ? <ListGroup>{metrics}</ListGroup> : <View style={styles.tiles}>{metrics}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, alignItems: 'center', gap: 1, paddingHorizontal: 3, paddingVertical: 12 },
});
