import { createCallReceiver } from './incomingCalls';

/** What callers, the network, the owner and other apps do to the phone. */
export const createRemoteControls = parts => {
  const { device, engine, calls, callLog, notifications } = parts;
  const { audio, activity, lifecycle, dialer } = parts;

  const getCall = id => {
    const call = calls.findById(id);
    if (!call) {
      throw new Error(`No call has the id "${id}".`);
    }
    return call;
  };

  const getDialingCall = id => {
    const call = id ? getCall(id) : calls.findByState('dialing');
    if (call?.state !== 'dialing') {
      throw new Error('The call is not in the state "dialing".');
    }
    return call;
  };

  const hangUpCall = call =>
    lifecycle.disconnectCall(
      call,
      call.state === 'ringing' ? 'missed' : 'remote',
    );

  return {
    receiveCall: createCallReceiver(parts),
    answerRemotely: id => lifecycle.connectCall(getDialingCall(id)),
    signalBusy: id => lifecycle.disconnectCall(getDialingCall(id), 'busy'),
    hangUpRemotely: id => hangUpCall(getCall(id)),
    dropCall: id =>
      lifecycle.disconnectCall(getCall(id), 'error', 'Call dropped.'),
    endAllCalls: () => calls.getTopLevelCalls().forEach(hangUpCall),
    failNextOutgoingCall: dialer.failNextCall,
    setAutoAnswer: isAutoAnswerEnabled =>
      device.update({ isAutoAnswerEnabled }),
    startCallFromOtherApp: ({ number, simSlot = null }) =>
      dialer.startOutgoingCall({ number, simSlot }),
    setCarrierCapabilities: capabilities => {
      device.update({
        carrierCapabilities: {
          ...device.state.carrierCapabilities,
          ...capabilities,
        },
      });
      calls.publish();
    },
    setAudioDevices: audio.setDevices,
    setCallLog: callLog.replaceEntries,
    setDefaultDialer: isDefaultDialer => {
      device.update({ isDefaultDialer });
      device.events.emit('dialerStatusChanged', { isDefaultDialer });
      calls.publish();
    },
    lockPhone: () => activity.setLocked(true),
    unlockPhone: () => activity.setLocked(false),
    openTelLink: uri =>
      activity.requestLaunch({
        type: 'dial',
        number: decodeURIComponent(uri.replace(/^tel:/, '')),
      }),
    tapNotification: type =>
      activity.requestLaunch({
        type: ['incoming', 'ongoing'].includes(type) ? 'call' : 'recents',
      }),
    getDeviceState: () => ({
      ...device.state,
      lastEmergencyCallAt: engine.getLastEmergencyCallAt(),
    }),
    getCalls: calls.getDeviceCalls,
    getAudioState: audio.getState,
    getCallLog: callLog.getEntries,
    getNotifications: notifications.getAll,
    getJournal: engine.readEvents,
    getSnapshot: engine.getSnapshot,
  };
};
