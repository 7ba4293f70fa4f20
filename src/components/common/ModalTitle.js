import { useEffect, useRef } from 'react';
import { MODAL_TRANSITION_MS } from '../../constants/theme';
import { useAppState, useServices } from '../../context/AppContext';
import { useCurrentModal } from '../../context/ModalContext';
import { getTopModal } from '../../store/selectors';
import { Text } from './Text';

/**
 * A heading that takes the screen reader's focus when its modal reaches the top of the stack. The
 * stack shares one native Modal, so the system moves the focus only for its first entry.
 */
export function ModalTitle(props) {
  const { screenReader } = useServices();
  const { key } = useCurrentModal();
  const isTop = useAppState((state) => getTopModal(state)?.key === key);
  const textRef = useRef(null);

  useEffect(() => {
    if (!isTop) return undefined;
    const timeoutId = setTimeout(() => {
      if (textRef.current) screenReader.moveFocus(textRef.current);
    }, MODAL_TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [isTop, screenReader]);

  return <Text ref={textRef} role="heading" {...props} />;
}
