import { ENTITLEMENT_KEY } from '../../storage/keys';
import { runOrLogError } from '../../utils/logError';

export function subscribeToBilling() {}

export function refreshEntitlement({ services, setState }) {
  return runOrLogError('refreshEntitlement', async () => {
    setState({ entitlement: JSON.parse(await services.storage.getItem(ENTITLEMENT_KEY)) });
  });
}
