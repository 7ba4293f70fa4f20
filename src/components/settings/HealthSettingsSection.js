import { useTranslation } from 'react-i18next';
import { useHealthProvider } from '../../hooks/useHealthProvider';
import { useHealthQuery } from '../../hooks/useHealthQuery';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { HealthConnectionRow } from '../health/HealthConnectionRow';

function readPermission(health) {
  return health.getPermission();
}

export function HealthSettingsSection() {
  const { t } = useTranslation();
  const { provider, openProvider } = useHealthProvider();
  const { data: permission, refetch } = useHealthQuery(readPermission);
  return (
    <Section icon="heart-outline" title={t('health.settings.title')}>
      <ListGroup>
        {permission === 'undetermined' ? (
          <HealthConnectionRow onPromptClosed={refetch} />
        ) : (
          <ListRow
            icon="heart"
            title={provider}
            subtitle={permission && t(`health.settings.${permission}`)}
            onPress={permission === 'unavailable' ? undefined : openProvider}
          />
        )}
      </ListGroup>
    </Section>
  );
}
