import { createStore } from 'zustand';

export const createToastStore = () =>
  createStore((set, get) => ({
    /** @type {{id: number, message: string, action?: {label: string, onPress: Function}} | null} */
    toast: null,
    toastCount: 0,

    showToast: (message, action) => {
      const id = get().toastCount + 1;
      set({ toast: { id, message, action }, toastCount: id });
    },

    dismissToast: () => set({ toast: null }),

    /** Resolves to the result of `operation`; if it throws, shows `failureMessage` and resolves to undefined. */
    runWithToast: async (operation, failureMessage) => {
      try {
        return await operation();
      } catch {
        get().showToast(failureMessage);
        return undefined;
      }
    },
  }));
