import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SourceBadge } from '../common/SourceBadge';
import { Text } from '../common/Text';
import { CountdownRing } from './CountdownRing';
import { getStatusText } from './countdownText';

// Below this screen width, a column's longest title and a 12-hour time touch its border.
const MIN_FULL_COLUMN_SCREEN_WIDTH = 390;

/** One of three columns, or a full-width row when `isRow` is set. */
export function CountdownCard({ countdown, isRow }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, icon, tone, sourceId } = countdown.gap;
  const { foreground } = useTheme()[tone];
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = !isRow && width / fontScale < MIN_FULL_COLUMN_SCREEN_WIDTH;
  const [regularVariant, strongVariant] = isNarrow
    ? ['small', 'smallStrong']
    : ['caption', 'captionStrong'];

  const title = (
    <View style={styles.titleRow}>
      {!isNarrow && <Icon name={icon} size={isRow ? 17 : 13} color={foreground} />}
      <Text variant={isRow ? 'section' : 'captionStrong'} color={foreground} style={styles.title}>
        {t(isRow ? `gaps.name.${name}` : `gaps.shortName.${name}`)}
      </Text>
    </View>
  );
  const details = (
    <>
      <Text
        variant={countdown.endsAt ? strongVariant : regularVariant}
        color="textMuted"
        isCentered={!isRow}
      >
        {getStatusText(countdown, formatter)}
      </Text>
      <SourceBadge sourceId={sourceId} />
    </>
  );

  if (isRow) {
    return (
      <Card tone={tone} style={styles.row}>
        <CountdownRing countdown={countdown} />
        <View style={styles.rowDetails}>
          {title}
          {details}
        </View>
      </Card>
    );
  }
  return (
    <Card tone={tone} style={styles.column}>
      {title}
      <CountdownRing countdown={countdown} />
      {details}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: 11 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 12 },
  rowDetails: { flex: 1, alignItems: 'flex-start', gap: 5 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  title: { flexShrink: 1 },
});
