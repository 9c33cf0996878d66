import { createDevice } from './device/createDevice';
import { createActivity } from './telecom/activity';
import { createAudio } from './telecom/audio';
import { createCallCommands } from './telecom/callCommands';
import { createCallLifecycle } from './telecom/callLifecycle';
import { createCallList } from './telecom/callList';
import { createCallLog } from './telecom/callLog';
import { createDialer } from './telecom/dialer';
import { createFakeScreeningEngine } from './telecom/FakeScreeningEngine';
import { createNotifications } from './telecom/notifications';
import { createRemoteControls } from './telecom/remoteControls';

const createParts = device => {
  const calls = createCallList(device);
  const baseParts = {
    device,
    calls,
    engine: createFakeScreeningEngine(),
    callLog: createCallLog(device),
    audio: createAudio(device),
    activity: createActivity({ device, calls }),
    notifications: createNotifications({ device, calls }),
  };
  const lifecycle = createCallLifecycle(baseParts);
  const dialer = createDialer({ ...baseParts, lifecycle });
  return { ...baseParts, lifecycle, dialer };
};

const createScreeningMethods = ({ engine, notifications }) => ({
  writePolicy: async json => engine.writePolicy(json),
  writeTagTable: async json => engine.writeTagTable(json),
  deleteSnapshot: async () => engine.deleteSnapshot(),
  readScreeningEvents: async () => engine.readEvents(),
  acknowledgeScreeningEvents: async ids => engine.acknowledgeEvents(ids),
  clearNativeData: async () => {
    engine.clearData();
    notifications.cancelRejectedCalls();
  },
});

const createDeviceMethods = ({ device, engine, activity }, remote) => {
  const { state, records } = device;
  return {
    isDefaultDialer: async () => state.isDefaultDialer,
    requestDialerRole: async () => {
      if (!state.isDefaultDialer && state.roleAnswer === 'granted') {
        remote.setDefaultDialer(true);
      }
      return state.isDefaultDialer ? 'granted' : state.roleAnswer;
    },
    getSimSlots: async () =>
      state.permissions.phone ? state.sims.map(sim => ({ ...sim })) : [],
    getDeviceState: async () => ({
      regionCode: state.regionCode,
      is24HourFormat: state.is24HourFormat,
      isLocked: state.isLocked,
      lastEmergencyCallAt: engine.getLastEmergencyCallAt(),
      canUseFullScreenIntent: state.canUseFullScreenIntent,
    }),
    openSystemScreen: async name => {
      records.openedScreens.push({ name });
    },
    openContactEditor: async (contactId, number) => {
      records.openedScreens.push({ name: 'contactEditor', contactId, number });
      await device.openDialog({ type: 'contactEditor', contactId, number });
    },
    setNavigationBarStyle: async style =>
      device.update({ navigationBarStyle: style }),
    takeLaunchRequest: async () => activity.takeLaunchRequest(),
    requestUnlock: async () => {
      if (state.isLocked && state.unlockAnswer) {
        activity.setLocked(false);
      }
      return !state.isLocked;
    },
    confirmCallScreenVisible: async () => activity.removeCover(),
  };
};

const createDialingMethods = ({ device, dialer, callLog, notifications }) => ({
  isEmergencyNumber: async number => dialer.isEmergencyNumber(number),
  placeCall: async (number, simSlot) => dialer.placeCall(number, simSlot),
  callVoicemail: async simSlot => dialer.callVoicemail(simSlot),
  playKeyFeedback: async key => {
    device.records.keyFeedback.push(key);
  },
  readCallLog: async query => callLog.readPage(query),
  dismissCallNotifications: async () => {
    notifications.cancelRejectedCalls();
    notifications.cancelMissedCalls();
  },
});

const createAudioMethods = ({ audio }) => ({
  getAudioState: async () => audio.getState(),
  mute: async isMuted => audio.setMuted(isMuted),
  speaker: async isEnabled => audio.setRoute(isEnabled ? 'speaker' : null),
  setAudioRoute: async route => audio.setRoute(route),
});

/**
 * Returns `service`, the `telecom` service of docs/bridge.md, and `remote`,
 * which acts on the phone from outside the app.
 */
export const createFakeTelecom = (device = createDevice()) => {
  const parts = createParts(device);
  const remote = createRemoteControls(parts);
  const service = {
    ...createScreeningMethods(parts),
    ...createDeviceMethods(parts, remote),
    ...createDialingMethods(parts),
    ...createCallCommands(parts),
    ...createAudioMethods(parts),
    getCalls: async () => parts.calls.getVisibleCalls(),
    addListener: device.addListener,
  };
  return { service, remote };
};
