import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { TopicList } from '../../components/settings/TopicList';
import { useFormatter, useSettings } from '../../context/AppContext';
import { getCalendarDate } from '../../domain/dates';

const TOPIC_ICONS = { results: 'flask', statements: 'book' };

export function DisclaimerSheet() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = formatDate(getCalendarDate(useSettings().disclaimerAcceptedAt), 'longWithYear');
  return (
    <Sheet title={t('about.disclaimer.title')} subtitle={t('about.disclaimer.accepted', { date })}>
      <Card tone="neutral">
        <Text variant="lead">{t('onboarding.disclaimer')}</Text>
      </Card>
      <TopicList keyPrefix="about.disclaimer" iconsByTopic={TOPIC_ICONS} />
    </Sheet>
  );
}
