import { createContext, useContext } from 'react';

export const ModalContext = createContext(null);

/**
 * The modal that contains the calling component.
 * @returns {{ key: string, close: () => void, transitionProgress: object }} `close` never asks;
 *   `transitionProgress` is a shared value from 0 (hidden) to 1 (open).
 */
export function useCurrentModal() {
  return useContext(ModalContext);
}
