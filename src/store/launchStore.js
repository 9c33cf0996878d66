import { createStore } from 'zustand';
import { selectIsGranted, selectMissingRequirement } from './deviceStore';

const needsOnboarding = ({ settings, unreadableNames }, deviceState) => {
  if (settings.onboardingSkipped || unreadableNames.includes('settings')) {
    return false;
  }
  return (
    !settings.onboardingDone || selectMissingRequirement(deviceState) !== null
  );
};

/** What the app opens on, and the requests that other apps and notifications send it. */
export const createLaunchStore = (
  { telecom },
  { toastStore, deviceStore, dataStore },
) =>
  createStore(set => ({
    /** @type {'loading' | 'onboarding' | 'tabs'} */
    phase: 'loading',
    /** The result of `takeLaunchRequest`, until the navigator has handled it. */
    launchRequest: null,

    finishLoading: () =>
      set({
        phase: needsOnboarding(dataStore.getState(), deviceStore.getState())
          ? 'onboarding'
          : 'tabs',
      }),

    /** Opens the tabs even if saving fails: the phone must stay usable. */
    finishOnboarding: async ({ isSkipped }) => {
      const data = dataStore.getState();
      await data.updateSettings(
        isSkipped
          ? { onboardingSkipped: true }
          : { onboardingDone: true, onboardingSkipped: false },
      );
      if (data.recentsSeenAt === 0) {
        await data.markRecentsSeen();
      }
      set({ phase: 'tabs' });
      data.syncContacts();
      const device = deviceStore.getState();
      if (!isSkipped && !selectIsGranted('notifications')(device)) {
        await device.requestAccess('notifications');
      }
    },

    openOnboarding: () => set({ phase: 'onboarding' }),
    openTabs: () => set({ phase: 'tabs' }),

    takeLaunchRequest: async () => {
      const launchRequest = await toastStore
        .getState()
        .runWithToast(telecom.takeLaunchRequest, 'Couldn’t open that link.');
      if (launchRequest) {
        set({ launchRequest });
      }
    },

    clearLaunchRequest: () => set({ launchRequest: null }),
  }));
