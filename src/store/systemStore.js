import { createStore } from 'zustand';

/** Actions that call a system feature or open another app. */
export const createSystemStore = (
  { telecom, system },
  { toastStore, deviceStore, dataStore },
) => {
  const { runWithToast, showToast } = toastStore.getState();
  const settingsFailureMessage = 'Couldn’t open your phone’s settings.';

  return createStore(() => ({
    openAppSettings: () =>
      runWithToast(system.openAppSettings, settingsFailureMessage),

    openSystemScreen: name =>
      runWithToast(
        () => telecom.openSystemScreen(name),
        settingsFailureMessage,
      ),

    /** Edits `contactId`, saves `number`, or with neither creates a contact; then syncs. */
    openContactEditor: ({ contactId = null, number = null } = {}) =>
      runWithToast(async () => {
        await telecom.openContactEditor(contactId, number);
        await dataStore.getState().syncContacts();
      }, 'Couldn’t open your contacts app.'),

    composeMessage: number =>
      runWithToast(
        () => system.composeMessage(number),
        'Couldn’t open a messaging app.',
      ),

    copyNumber: number =>
      runWithToast(async () => {
        await system.copyText(number);
        showToast('Number copied');
      }, 'Couldn’t copy the number.'),

    /** Resolves to the chosen minute of the day, or null. */
    pickTime: async minuteOfDay => {
      const { is24HourFormat } = deviceStore.getState();
      const result = await runWithToast(
        () => system.pickTime({ minuteOfDay, is24HourFormat }),
        'Couldn’t open the time picker.',
      );
      return result ?? null;
    },

    // A toast on every key press would be worse than a missing tone.
    playKeyFeedback: key => telecom.playKeyFeedback(key).catch(() => {}),

    setColorScheme: theme => system.setColorScheme(theme),

    setNavigationBarStyle: style =>
      runWithToast(
        () => telecom.setNavigationBarStyle(style),
        'Couldn’t apply the theme to the navigation bar.',
      ),
  }));
};
