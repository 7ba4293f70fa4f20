import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import { useIsPro } from '../../hooks/useIsPro';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

export function ExportRow() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const isPro = useIsPro();
  return (
    <ListRow
      icon="document-text"
      title={t('exportForm.title')}
      subtitle={t('exportForm.rowText')}
      accessory={isPro ? null : <Badge icon="lock-closed" label={t('exportForm.proBadge')} />}
      accessibilityHint={isPro ? undefined : t('exportForm.errors.proRequired')}
      onPress={() => openModal(isPro ? 'export' : 'paywall')}
    />
  );
}
