import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStores } from './createStores';
import { startStores } from './startStores';

const StoreContext = createContext(null);

export const StoreProvider = ({ services, children }) => {
  const [value] = useState(() => ({ services, ...createStores(services) }));

  useEffect(() => startStores(value.services, value).stop, [value]);

  return <StoreContext value={value}>{children}</StoreContext>;
};

const createStoreHook = storeName =>
  function useSelectedState(selector) {
    return useStore(useContext(StoreContext)[storeName], selector);
  };

export const useCallLogStore = createStoreHook('callLogStore');
export const useCallStore = createStoreHook('callStore');
export const useDataStore = createStoreHook('dataStore');
export const useDeviceStore = createStoreHook('deviceStore');
export const useDialStore = createStoreHook('dialStore');
export const useLaunchStore = createStoreHook('launchStore');
export const useSystemStore = createStoreHook('systemStore');
export const useToastStore = createStoreHook('toastStore');

export const useClock = () => useContext(StoreContext).services.clock;

export const useGradientView = () => useContext(StoreContext).services.Gradient;
