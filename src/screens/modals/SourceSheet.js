import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { getSource } from '../../content/getSource';
import { useActions, useFormatter } from '../../context/AppContext';
import { isMonthKey } from '../../domain/dates';

export function SourceSheet({ sourceId }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { openModal } = useActions();
  const { publisher, title, published, retrieved } = getSource(sourceId);

  function getPublishedText() {
    if (!published) return t('sources.undated');
    const date = formatDate(published, isMonthKey(published) ? 'monthWithYear' : 'longWithYear');
    return t('sources.published', { date });
  }

  const openButton = (
    <Button
      label={t('sources.open')}
      icon="open-outline"
      onPress={() => openModal('browser', { sourceId })}
    />
  );
  return (
    <Sheet title={t('sources.title')} footer={openButton}>
      <Card tone="neutral">
        <Text variant="lead">{t(`statements.${sourceId}`)}</Text>
      </Card>
      <View>
        <ListRow icon="library" title={publisher} subtitle={title} />
        <Divider />
        <ListRow
          icon="calendar"
          title={getPublishedText()}
          subtitle={t('sources.retrieved', { date: formatDate(retrieved, 'longWithYear') })}
        />
      </View>
    </Sheet>
  );
}
