import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { TopicList } from '../../components/settings/TopicList';

const TOPIC_ICONS = {
  storage: 'phone-portrait',
  sharing: 'share',
  widgets: 'watch',
  health: 'heart',
  network: 'globe',
  deletion: 'trash',
};

export function PrivacySheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('about.privacy.title')}>
      <Card tone="neutral">
        <Text variant="lead">{t('about.privacy.statement')}</Text>
      </Card>
      <TopicList keyPrefix="about.privacy" iconsByTopic={TOPIC_ICONS} />
    </Sheet>
  );
}
