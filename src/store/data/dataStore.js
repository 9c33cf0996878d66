import { createStore } from 'zustand';
import { DEFAULT_DATA } from '../persistence/collections';
import { createCommitQueue } from './commitQueue';
import { createEventActions } from './eventActions';
import { createProfileActions } from './profileActions';
import { createSyncActions } from './syncActions';
import { createTagActions } from './tagActions';

/**
 * Everything that the app stores: one field per collection in `COLLECTIONS`.
 * An action that changes one resolves to whether it was saved.
 */
export const createDataStore = (services, { toastStore, deviceStore }) =>
  createStore((set, get) => {
    const { showToast } = toastStore.getState();
    const getRegionCode = () =>
      deviceStore.getState().regionCode ?? get().addressBook.regionCode;
    const queue = createCommitQueue({
      services,
      get,
      set,
      showToast,
      getRegionCode,
    });
    const context = {
      services,
      get,
      set,
      showToast,
      getRegionCode,
      deviceStore,
      commit: queue.commit,
    };

    return {
      ...DEFAULT_DATA,
      /** Collections that failed to load and hold their fallbacks. */
      unreadableNames: [],
      /** The snapshot could not be written, so it does not reflect this state. */
      isSnapshotInvalid: false,
      /** Lets work that began before "Delete my data" detect that it is obsolete. */
      deletionCount: 0,

      loadData: queue.load,
      rewriteSnapshot: queue.rewriteSnapshot,
      deleteAllData: queue.deleteAll,

      /** Stores the fallbacks, then runs the import and the sync that unreadable data blocked. */
      resetUnreadableData: async () => {
        const isReset = await queue.resetUnreadable();
        if (isReset) {
          await get().importScreeningEvents();
          await get().syncContactsIfDue();
        }
        return isReset;
      },

      updateSettings: changes =>
        queue.commit(({ settings }) => ({
          settings: { ...settings, ...changes },
        })),

      ...createProfileActions(context),
      ...createTagActions(context),
      ...createEventActions(context),
      ...createSyncActions(context),
    };
  });
