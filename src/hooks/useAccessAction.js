import { useDeviceStore, useSystemStore } from '../store/StoreProvider';

/** Returns the `{ label, onPress }` that obtains the permission `name`, or null once it is granted. */
export const useAccessAction = name => {
  const status = useDeviceStore(state => state.access[name]);
  const requestAccess = useDeviceStore(state => state.requestAccess);
  const openAppSettings = useSystemStore(state => state.openAppSettings);

  if (status === 'granted') {
    return null;
  }
  return status === 'permanentlyDenied'
    ? { label: 'Open settings', onPress: openAppSettings }
    : { label: 'Grant', onPress: () => requestAccess(name) };
};
