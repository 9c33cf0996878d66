import { createStore } from 'zustand';
import { selectIsGranted } from './deviceStore';

const FAILURE_MESSAGES = {
  permission_denied: 'Ringfence needs the Phone permission to place calls.',
  sim_unavailable: 'That SIM isn’t available. Check it and try again.',
  call_failed: 'Couldn’t place the call. Try again.',
};

/** Returns the slot to dial with, null for the system's choice, or 'ask'. */
export const chooseSimSlot = (simSlots, defaultSim) => {
  if (simSlots.length < 2) {
    return simSlots[0]?.slot ?? null;
  }
  return simSlots.some(({ slot }) => slot === defaultSim) ? defaultSim : 'ask';
};

/** The one dialing path: emergency check, permission, SIM choice, then the call. */
export const createDialStore = (
  { telecom },
  { toastStore, deviceStore, dataStore },
) =>
  createStore((set, get) => {
    const { showToast } = toastStore.getState();

    const startCall = async ({ number, isVoicemail }, simSlot) => {
      try {
        await (isVoicemail
          ? telecom.callVoicemail(simSlot)
          : telecom.placeCall(number, simSlot));
      } catch (error) {
        showToast(FAILURE_MESSAGES[error.code] ?? FAILURE_MESSAGES.call_failed);
      }
    };

    const dial = async request => {
      if (
        !request.isVoicemail &&
        (await telecom.isEmergencyNumber(request.number))
      ) {
        await startCall(request, null);
        return;
      }
      if (!selectIsGranted('phone')(deviceStore.getState())) {
        showToast(FAILURE_MESSAGES.permission_denied);
        return;
      }
      await deviceStore.getState().refreshSimSlots();
      const simSlot = chooseSimSlot(
        deviceStore.getState().simSlots,
        dataStore.getState().settings.defaultSim,
      );
      if (simSlot === 'ask') {
        set({ pendingRequest: request });
      } else {
        await startCall(request, simSlot);
      }
    };

    return {
      /** The call that awaits a SIM choice. */
      pendingRequest: null,

      dialNumber: number => dial({ number, isVoicemail: false }),
      dialVoicemail: () => dial({ number: '', isVoicemail: true }),
      confirmSimChoice: simSlot => {
        const request = get().pendingRequest;
        set({ pendingRequest: null });
        return startCall(request, simSlot);
      },
      cancelSimChoice: () => set({ pendingRequest: null }),
    };
  });
