import { createCallLogStore } from './callLogStore';
import { createCallStore } from './callStore';
import { createDataStore } from './data/dataStore';
import { createDeviceStore } from './deviceStore';
import { createDialStore } from './dialStore';
import { createLaunchStore } from './launchStore';
import { createSystemStore } from './systemStore';
import { createToastStore } from './toastStore';

/** Each store receives the services and the stores created before it. */
export const createStores = services => {
  const stores = { toastStore: createToastStore() };
  stores.deviceStore = createDeviceStore(services, stores);
  stores.dataStore = createDataStore(services, stores);
  stores.callStore = createCallStore(services, stores);
  stores.callLogStore = createCallLogStore(services, stores);
  stores.dialStore = createDialStore(services, stores);
  stores.systemStore = createSystemStore(services, stores);
  stores.launchStore = createLaunchStore(services, stores);
  return stores;
};
