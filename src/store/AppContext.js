import { createContext, useContext } from 'react';

/** Holds `{ services, stores }`. */
export const AppContext = createContext(null);

export function useAppStores() {
  return useContext(AppContext).stores;
}

export function useAppServices() {
  return useContext(AppContext).services;
}
