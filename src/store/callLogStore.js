import { createStore } from 'zustand';

/** Access to the system's call log, which is never stored. */
export const createCallLogStore = ({ telecom }, { toastStore }) =>
  createStore((set, get) => ({
    /** Increases whenever the log may have changed. */
    revision: 0,

    invalidateCallLog: () => set({ revision: get().revision + 1 }),

    /** Rejects on failure. docs/bridge.md describes the query and the entries. */
    readCallLog: ({ limit, before = null, type = null, number = null }) =>
      telecom.readCallLog({ limit, before, type, number }),

    dismissCallNotifications: () =>
      toastStore
        .getState()
        .runWithToast(
          telecom.dismissCallNotifications,
          'Couldn’t clear your call notifications.',
        ),
  }));
