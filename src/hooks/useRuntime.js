import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);
export const CardStoreContext = createContext(null);

export function useRuntime() {
  return use(RuntimeContext);
}

export function useSession(selector) {
  return useStore(useRuntime().session, selector);
}

/** Available only in the routes under (unlocked). */
export function useCardStore() {
  return use(CardStoreContext);
}
