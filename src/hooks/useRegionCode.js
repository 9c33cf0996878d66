import { useDeviceStore } from '../store/StoreProvider';

export const useRegionCode = () => useDeviceStore(state => state.regionCode);
