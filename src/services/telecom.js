export const TELECOM_EVENTS = [
  'callAdded',
  'callStateChanged',
  'callRemoved',
  'audioStateChanged',
  'dialerStatusChanged',
  'lockStateChanged',
  'emergencyCallRecorded',
  'screeningEventRecorded',
  'callLogChanged',
  'launchRequested',
];

/**
 * Adapts the TelecomBridge native module, which docs/bridge.md describes. A
 * native method throws on a wrong argument count, so each call lists its own.
 */
export const createTelecomService = (nativeModule, eventEmitter) => ({
  addListener: (eventName, listener) => {
    if (!TELECOM_EVENTS.includes(eventName)) {
      throw new Error(`TelecomBridge has no event named "${eventName}"`);
    }
    return eventEmitter.addListener(eventName, listener);
  },

  writePolicy: json => nativeModule.writePolicy(json),
  writeTagTable: json => nativeModule.writeTagTable(json),
  deleteSnapshot: () => nativeModule.deleteSnapshot(),
  readScreeningEvents: () => nativeModule.readScreeningEvents(),
  acknowledgeScreeningEvents: ids =>
    nativeModule.acknowledgeScreeningEvents(ids),
  clearNativeData: () => nativeModule.clearNativeData(),

  isDefaultDialer: () => nativeModule.isDefaultDialer(),
  requestDialerRole: () => nativeModule.requestDialerRole(),
  getSimSlots: () => nativeModule.getSimSlots(),
  getDeviceState: () => nativeModule.getDeviceState(),
  openSystemScreen: name => nativeModule.openSystemScreen(name),
  openContactEditor: (contactId, number) =>
    nativeModule.openContactEditor(contactId, number),
  setNavigationBarStyle: style => nativeModule.setNavigationBarStyle(style),
  takeLaunchRequest: () => nativeModule.takeLaunchRequest(),
  requestUnlock: () => nativeModule.requestUnlock(),
  confirmCallScreenVisible: () => nativeModule.confirmCallScreenVisible(),

  isEmergencyNumber: number => nativeModule.isEmergencyNumber(number),
  placeCall: (number, simSlot) => nativeModule.placeCall(number, simSlot),
  callVoicemail: simSlot => nativeModule.callVoicemail(simSlot),
  playKeyFeedback: key => nativeModule.playKeyFeedback(key),
  readCallLog: query => nativeModule.readCallLog(query),
  dismissCallNotifications: () => nativeModule.dismissCallNotifications(),

  getCalls: () => nativeModule.getCalls(),
  getAudioState: () => nativeModule.getAudioState(),
  answer: id => nativeModule.answer(id),
  decline: id => nativeModule.decline(id),
  end: id => nativeModule.end(id),
  hold: id => nativeModule.hold(id),
  unhold: id => nativeModule.unhold(id),
  swap: id => nativeModule.swap(id),
  merge: id => nativeModule.merge(id),
  separate: id => nativeModule.separate(id),
  dtmf: (id, digit) => nativeModule.dtmf(id, digit),
  continuePostDial: (id, shouldContinue) =>
    nativeModule.continuePostDial(id, shouldContinue),
  selectSim: (id, simSlot) => nativeModule.selectSim(id, simSlot),
  mute: isMuted => nativeModule.mute(isMuted),
  speaker: isEnabled => nativeModule.speaker(isEnabled),
  setAudioRoute: route => nativeModule.setAudioRoute(route),
});
