import { createStore } from 'zustand';
import { toDialableNumber } from '../utils/dialableNumber';
import { isServiceCode } from '../utils/phoneNumber';
import { isLiveCall } from './callStore';
import { selectIsGranted } from './deviceStore';

const FAILURE_MESSAGES = {
  permission_denied: 'Ringfence needs the Phone permission to place calls.',
  sim_unavailable: 'That SIM isn’t available. Check it and try again.',
  call_failed: 'Couldn’t place the call. Try again.',
};

/**
 * A second request within this time, with no call ended since, is a double tap.
 * Its number can differ: dialing clears the keypad, which changes the suggestions.
 */
const DOUBLE_TAP_MS = 1000;

/** Returns the slot to dial with, null for the system's choice, or 'ask'. */
export const chooseSimSlot = (simSlots, defaultSim) => {
  if (simSlots.length < 2) {
    return simSlots[0]?.slot ?? null;
  }
  return simSlots.some(({ slot }) => slot === defaultSim) ? defaultSim : 'ask';
};

/**
 * The one dialing path: emergency check, permission, SIM choice, then the call.
 * `dialNumber` and `dialVoicemail` resolve to whether the call was placed.
 */
export const createDialStore = (
  { telecom, clock },
  { toastStore, deviceStore, dataStore, callStore, callLogStore },
) =>
  createStore(set => {
    const { showToast } = toastStore.getState();
    let lastRequest = null;
    let lastDialed = null;
    let resolveSimChoice = () => {};

    dataStore.subscribe((state, previousState) => {
      if (state.deletionCount !== previousState.deletionCount) {
        lastDialed = null;
      }
    });

    // A failed check counts as an emergency, because `placeCall` checks again.
    const isEmergencyNumber = number =>
      telecom.isEmergencyNumber(number).catch(() => true);

    const recordRequest = endedCallCount => {
      lastRequest = { requestedAt: clock.now(), endedCallCount };
    };

    const isDoubleTap = () =>
      lastRequest !== null &&
      Math.abs(clock.now() - lastRequest.requestedAt) < DOUBLE_TAP_MS &&
      lastRequest.endedCallCount === callStore.getState().endedCallCount;

    const askForSim = request =>
      new Promise(resolve => {
        resolveSimChoice = resolve;
        set({ pendingRequest: request });
      });

    /** Resolves to a slot, null for the system's choice, or 'canceled'. */
    const resolveSimSlot = async request => {
      if (!request.isVoicemail && (await isEmergencyNumber(request.number))) {
        return null;
      }
      if (!selectIsGranted('phone')(deviceStore.getState())) {
        const { requestAccess } = deviceStore.getState();
        showToast(FAILURE_MESSAGES.permission_denied, {
          label: 'Grant',
          onPress: () => requestAccess('phone'),
        });
        return 'canceled';
      }
      // Most phones cannot use their other SIM during a call.
      const currentCall = callStore
        .getState()
        .calls.find(call => isLiveCall(call) && call.simSlot !== null);
      if (currentCall) {
        return currentCall.simSlot;
      }
      await deviceStore.getState().refreshSimSlots();
      const simSlot = chooseSimSlot(
        deviceStore.getState().simSlots,
        dataStore.getState().settings.defaultSim,
      );
      return simSlot === 'ask' ? askForSim(request) : simSlot;
    };

    const placeCall = async request => {
      const simSlot = await resolveSimSlot(request);
      if (simSlot === 'canceled') {
        return false;
      }
      try {
        await (request.isVoicemail
          ? telecom.callVoicemail(simSlot)
          : telecom.placeCall(toDialableNumber(request.number), simSlot));
        return true;
      } catch (error) {
        showToast(FAILURE_MESSAGES[error.code] ?? FAILURE_MESSAGES.call_failed);
        return false;
      }
    };

    const dialRequest = async request => {
      if (isDoubleTap()) {
        return false;
      }
      const { endedCallCount } = callStore.getState();
      recordRequest(endedCallCount);
      const isPlaced = await placeCall(request);
      if (isPlaced) {
        // The SIM sheet may have been open for longer than DOUBLE_TAP_MS.
        recordRequest(endedCallCount);
      } else {
        lastRequest = null;
      }
      return isPlaced;
    };

    return {
      /** `{ number, isVoicemail }` of the call that awaits a SIM choice. */
      pendingRequest: null,

      isEmergencyNumber,

      dialNumber: async number => {
        const isPlaced = await dialRequest({ number, isVoicemail: false });
        // A service code can hold a PIN.
        if (isPlaced && !isServiceCode(number)) {
          lastDialed = { number, dialedAt: clock.now() };
        }
        return isPlaced;
      },

      dialVoicemail: () => dialRequest({ number: '', isVoicemail: true }),

      /** `choice` is a slot or 'canceled'. */
      submitSimChoice: choice => {
        set({ pendingRequest: null });
        resolveSimChoice(choice);
      },

      /** Resolves to '' if there is none, or for the second half of a double tap. */
      readLastDialedNumber: async () => {
        if (isDoubleTap()) {
          return '';
        }
        const [entry] = await callLogStore
          .getState()
          .readCallLog({ limit: 1, type: 'outgoing' })
          .catch(() => []);
        // The log lacks a call in progress and, on many phones, emergency calls.
        const isLogCurrent =
          entry && Date.parse(entry.date) > (lastDialed?.dialedAt ?? 0);
        return (isLogCurrent ? entry : lastDialed)?.number ?? '';
      },
    };
  });
