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

/** A call moves to the end of `calls` when it ends, so that the last to end is last. */
const upsertCall = (calls, call) => {
  const index = calls.findIndex(({ id }) => id === call.id);
  const hasJustEnded =
    call.state === 'disconnected' && calls[index]?.state !== 'disconnected';
  return index < 0 || hasJustEnded
    ? [...calls.filter(({ id }) => id !== call.id), call]
    : calls.map(other => (other.id === call.id ? call : other));
};

export const isLiveCall = call => call.state !== 'disconnected';

export const selectHasCalls = state => state.calls.length > 0;

export const selectHasLiveCalls = state => state.calls.some(isLiveCall);

export const selectHasRingingCall = state =>
  state.calls.some(call => call.state === 'ringing');

/** The calls in progress. Only native events change them; actions send commands. */
export const createCallStore = ({ telecom, clock }, { toastStore }) =>
  createStore((set, get) => {
    const { runWithToast, showToast } = toastStore.getState();
    const removedCallIds = new Set();
    const eventCounts = { calls: 0, audio: 0 };

    const createCommand =
      (method, verb) =>
      (...args) =>
        runWithToast(() => method(...args), `Couldn’t ${verb}. Try again.`);

    const applyEvent = (key, value) => {
      eventCounts[key] += 1;
      set({ [key]: value });
    };

    const readState = async (key, read) => {
      const previousEventCount = eventCounts[key];
      const value = await read();
      if (eventCounts[key] === previousEventCount) {
        set({ [key]: value });
      } else {
        // An event arrived during the read, so the result may be outdated.
        await readState(key, read);
      }
    };

    // Separate reads, so that a ringing call never depends on the audio state.
    const readCallsAndAudio = () =>
      Promise.all([
        readState('calls', telecom.getCalls),
        readState('audio', telecom.getAudioState),
      ]);

    const handleCallChanged = call => {
      if (!removedCallIds.has(call.id)) {
        applyEvent('calls', upsertCall(get().calls, call));
      }
    };

    return {
      /** `Call` objects as in docs/bridge.md. The live ones are oldest first. */
      calls: [],
      endedCallCount: 0,
      audio: { isMuted: false, route: 'earpiece', availableRoutes: [] },

      refreshCalls: createCommand(readCallsAndAudio, 'check for calls'),
      handleCallChanged,
      handleCallRemoved: call => {
        handleCallChanged({ ...call, state: 'disconnected' });
        removedCallIds.add(call.id);
        set({ endedCallCount: removedCallIds.size });
        const failureMessage = describeCallFailure(call);
        if (failureMessage) {
          showToast(failureMessage);
        }
        // Timers stop in the background; `refreshCalls` then drops the call on resume.
        clock.setTimer(
          () => set({ calls: get().calls.filter(({ id }) => id !== call.id) }),
          ENDED_CALL_DISPLAY_MS,
        );
      },
      handleAudioStateChanged: audio => applyEvent('audio', audio),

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
