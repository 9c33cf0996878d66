import mitt from 'mitt';
import { createClock } from './createClock';

const PERMISSION_NAMES = ['contacts', 'phone', 'callLog', 'notifications'];

export const TWO_SIMS = [
  { slot: 0, carrierName: 'Northwind' },
  { slot: 1, carrierName: 'Harbor Mobile' },
];

export const mapPermissions = value =>
  Object.fromEntries(PERMISSION_NAMES.map(name => [name, value]));

const DEFAULT_STATE = {
  sims: TWO_SIMS,
  regionCode: 'US',
  is24HourFormat: false,
  permissions: mapPermissions(true),
  permissionAnswers: mapPermissions('granted'),
  isDefaultDialer: true,
  roleAnswer: 'granted',
  canUseFullScreenIntent: true,
  isLocked: false,
  isCoverVisible: false,
  unlockAnswer: true,
  audioDevices: { hasHeadset: false, hasBluetooth: false },
  carrierCapabilities: {
    canHold: true,
    canMerge: true,
    canAddCall: true,
    canMute: true,
  },
  isAutoAnswerEnabled: true,
  nextCallFailure: null,
  colorScheme: 'system',
  navigationBarStyle: 'light',
  clipboard: null,
  contacts: [],
  dialog: null,
  systemNotice: null,
  nextTimePickerAnswer: undefined,
};

/**
 * The phone that all fakes share. It outlives the app's process.
 *
 * Besides the bridge's events, `events` carries `change`, `foreground` and
 * `activityStarted`.
 */
export const createDevice = ({ startTime, state: initialState } = {}) => {
  const events = mitt();
  const state = { ...DEFAULT_STATE, ...initialState };

  const notifyChange = () => events.emit('change');

  const update = changes => {
    Object.assign(state, changes);
    notifyChange();
  };

  const addListener = (eventName, listener) => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };

  /** Resolves to the argument of `closeDialog`. */
  const openDialog = dialog =>
    new Promise(resolve => update({ dialog: { ...dialog, resolve } }));

  const closeDialog = result => {
    const { dialog } = state;
    update({ dialog: null });
    dialog?.resolve(result);
  };

  return {
    clock: createClock(startTime),
    events,
    state,
    records: {
      placedCalls: [],
      dtmfTones: [],
      keyFeedback: [],
      openedScreens: [],
    },
    notifyChange,
    update,
    addListener,
    openDialog,
    closeDialog,
  };
};
