import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useActions, useAppState } from '../context/AppContext';
import { getTopModal } from '../store/selectors';
import { ModalLayer } from './ModalLayer';
import { ToastHost } from './ToastHost';

/** Renders the modal stack in one native Modal. Lower entries stay mounted and keep their input. */
export function ModalHost() {
  const { t } = useTranslation();
  const { dismissTopModal } = useActions();
  const modals = useAppState((state) => state.modals);
  const topModal = useAppState(getTopModal);
  if (modals.length === 0) return null;

  return (
    <Modal
      aria-label={t('common.appName')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismissTopModal}
    >
      {/* A native SafeAreaView cannot reach the provider outside the Modal. */}
      <SafeAreaProvider>
        {modals.map(({ key, name, params, isClosing }) => (
          <ModalLayer
            key={key}
            modalKey={key}
            name={name}
            params={params}
            isClosing={isClosing}
            isTop={key === topModal?.key}
          />
        ))}
        {topModal && <ToastHost />}
      </SafeAreaProvider>
    </Modal>
  );
}
