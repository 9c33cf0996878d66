import { createStore } from 'zustand';

/** How long a call stays listed after it ends, so that its screen can say why. */
const ENDED_CALL_DISPLAY_MS = 1500;

const FAILURE_MESSAGES = {
  busy: 'The line is busy.',
  restricted: 'Your SIM or carrier doesn’t allow this call.',
  error: 'The call failed. Check your signal and try again.',
};

/** Returns why the call failed, in the system's words if it gave any, or null. */
const describeCallFailure = ({ disconnectCause }) => {
  const message = FAILURE_MESSAGES[disconnectCause?.code];
  return message ? disconnectCause.description || message : null;
};

export const selectHasCalls = state => state.calls.length > 0;

export const selectHasLiveCalls = state =>
  state.calls.some(call => call.state !== 'disconnected');

/** The calls in progress. Only native events change them; actions send commands. */
export const createCallStore = ({ telecom, clock }, { toastStore }) =>
  createStore((set, get) => {
    const { runWithToast, showToast } = toastStore.getState();
    let eventCount = 0;

    const createCommand =
      (method, verb) =>
      (...args) =>
        runWithToast(() => method(...args), `Couldn’t ${verb}. Try again.`);

    const upsertCall = call => {
      const { calls } = get();
      eventCount += 1;
      set({
        calls: calls.some(({ id }) => id === call.id)
          ? calls.map(other => (other.id === call.id ? call : other))
          : [...calls, call],
      });
    };

    const readCalls = async () => {
      const previousEventCount = eventCount;
      const [calls, audio] = await Promise.all([
        telecom.getCalls(),
        telecom.getAudioState(),
      ]);
      if (eventCount === previousEventCount) {
        set({ calls, audio });
      } else {
        // An event arrived during the read, so the result may be outdated.
        await readCalls();
      }
    };

    return {
      /** `Call` objects as in docs/bridge.md, oldest first. */
      calls: [],
      endedCallCount: 0,
      audio: { isMuted: false, route: 'earpiece', availableRoutes: [] },

      refreshCalls: createCommand(readCalls, 'check for calls'),
      handleCallChanged: upsertCall,
      handleCallRemoved: call => {
        upsertCall({ ...call, state: 'disconnected' });
        set({ endedCallCount: get().endedCallCount + 1 });
        const failureMessage = describeCallFailure(call);
        if (failureMessage) {
          showToast(failureMessage);
        }
        clock.setTimer(
          () => set({ calls: get().calls.filter(({ id }) => id !== call.id) }),
          ENDED_CALL_DISPLAY_MS,
        );
      },
      handleAudioStateChanged: audio => set({ audio }),

      answerCall: createCommand(telecom.answer, 'answer the call'),
      declineCall: createCommand(telecom.decline, 'decline the call'),
      endCall: createCommand(telecom.end, 'end the call'),
      holdCall: createCommand(telecom.hold, 'hold the call'),
      resumeCall: createCommand(telecom.unhold, 'resume the call'),
      swapCalls: createCommand(telecom.swap, 'swap the calls'),
      mergeCalls: createCommand(telecom.merge, 'merge the calls'),
      separateCall: createCommand(telecom.separate, 'separate the call'),
      sendDtmfTone: createCommand(telecom.dtmf, 'send the tone'),
      continuePostDial: createCommand(
        telecom.continuePostDial,
        'send the tones',
      ),
      selectCallSim: createCommand(telecom.selectSim, 'use that SIM'),
      setMuted: createCommand(telecom.mute, 'change the microphone'),
      setSpeakerEnabled: createCommand(telecom.speaker, 'switch the speaker'),
      setAudioRoute: createCommand(telecom.setAudioRoute, 'switch the audio'),
      confirmCallScreenVisible: createCommand(
        telecom.confirmCallScreenVisible,
        'show the call',
      ),
    };
  });
