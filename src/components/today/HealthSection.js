import { useTranslation } from 'react-i18next';
import { useHealthProvider } from '../../hooks/useHealthProvider';
import { useHealthQuery } from '../../hooks/useHealthQuery';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { HealthConnectionRow } from '../health/HealthConnectionRow';
import { HealthStrip } from '../health/HealthStrip';

const VISIBLE_PERMISSIONS = ['undetermined', 'granted'];

async function readHealthData(health) {
  return { permission: await health.getPermission(), samples: await health.readLatestSamples() };
}

function NoSamplesRow({ query: { data, hasFailed, refetch } }) {
  const { t } = useTranslation();
  const { provider, openProvider } = useHealthProvider();
  if (hasFailed) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="breakfast"
        title={t('health.readFailed')}
        subtitle={t('common.retry')}
        accessory={<Icon name="refresh" color="textMuted" />}
        onPress={refetch}
      />
    );
  }
  if (data.permission === 'undetermined') return <HealthConnectionRow onPromptClosed={refetch} />;
  return (
    <ListRow
      icon="heart-outline"
      title={t('health.empty')}
      subtitle={t('health.emptyText', { provider })}
      onPress={openProvider}
    />
  );
}

export function HealthSection() {
  const { t } = useTranslation();
  const { provider } = useHealthProvider();
  const query = useHealthQuery(readHealthData);
  const { permission, samples = [] } = query.data ?? {};
  if (!query.hasFailed && !VISIBLE_PERMISSIONS.includes(permission)) return null;

  return (
    <Section icon="heart-outline" title={t('health.title', { provider })}>
      {samples.length > 0 ? (
        <HealthStrip samples={samples} />
      ) : (
        <ListGroup>
          <NoSamplesRow query={query} />
        </ListGroup>
      )}
    </Section>
  );
}
