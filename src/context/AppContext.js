import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Carries `{ services, store }` from the entry point to the components. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useActions() {
  return useContext(AppContext).store.actions;
}

/** `selector` must return a stable value; wrap one that builds an object in zustand's useShallow. */
export function useAppState(selector) {
  return useStore(useContext(AppContext).store, selector);
}

export function useSettings() {
  return useAppState((state) => state.settings);
}

export function useFormatter() {
  return useAppState((state) => state.formatter);
}

/** False while older months are still being read in the background after launch. */
export function useIsHistoryLoaded() {
  return useAppState((state) => state.unloadedMonthKeys.length === 0);
}
