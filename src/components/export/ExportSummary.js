import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { formatDateSpan } from '../../i18n/insightsText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

function SummaryCard({ tone = 'neutral', ...rowProps }) {
  useAnnouncement(rowProps.title);
  return (
    <Card tone={tone} style={styles.card}>
      <ListRow tone={tone} style={styles.row} {...rowProps} />
    </Card>
  );
}

/** `summary` is the result of `useExportSummary`. */
export function ExportSummary({ summary }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { primary } = useTheme();

  if (!summary) {
    const spinner = <ActivityIndicator aria-hidden color={primary} />;
    return <SummaryCard icon="calendar" title={t('exportForm.counting')} accessory={spinner} />;
  }
  if (summary.entryCount === 0) {
    return (
      <SummaryCard
        tone="breakfast"
        icon="calendar-clear-outline"
        title={t('exportForm.empty.title')}
        subtitle={t('exportForm.empty.text')}
      />
    );
  }
  return (
    <SummaryCard
      icon="calendar"
      title={t('exportForm.entryCount', { count: summary.entryCount })}
      subtitle={formatDateSpan(summary, 'shortWithYear', formatter)}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon and the text with those of the RadioCards below.
  card: { paddingVertical: 2, paddingLeft: 6 },
  row: { gap: 1 },
});
