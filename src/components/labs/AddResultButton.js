import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import { Button } from '../common/Button';

/** Opens the lab form with `test` preselected. */
export function AddResultButton({ test }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  return <Button label={t('labs.add')} icon="add" onPress={() => openModal('labForm', { test })} />;
}
