import { findDeviceContact } from '../device/numberLookup';
import { getTopLevelCalls, toBridgeCall } from './callMapper';

/**
 * The phone's current calls. Change their fields, then call `publish` to emit
 * the differences as bridge events. Without the dialer role the app sees none.
 */
export const createCallList = device => {
  let calls = [];
  let lastId = 0;
  const publishedCalls = new Map();

  const getDeviceCalls = () =>
    calls.map(call =>
      toBridgeCall(call, calls, device.state.carrierCapabilities),
    );

  const getVisibleCalls = () =>
    device.state.isDefaultDialer ? getDeviceCalls() : [];

  const publish = () => {
    const visibleCalls = getVisibleCalls();
    publishedCalls.forEach((call, id) => {
      if (!visibleCalls.some(visibleCall => visibleCall.id === id)) {
        publishedCalls.delete(id);
        device.events.emit('callRemoved', call);
      }
    });
    visibleCalls.forEach(call => {
      const previous = publishedCalls.get(call.id);
      publishedCalls.set(call.id, call);
      if (JSON.stringify(previous) !== JSON.stringify(call)) {
        device.events.emit(previous ? 'callStateChanged' : 'callAdded', call);
      }
    });
    device.notifyChange();
  };

  const add = fields => {
    const call = {
      id: `call-${++lastId}`,
      callerName: findDeviceContact(device, fields.number)?.displayName || null,
      createdAt: device.clock.now(),
      connectedAt: null,
      simSlot: null,
      isVoicemail: false,
      isConference: false,
      isBypassed: false,
      parentId: null,
      postDialWait: null,
      disconnectCause: null,
      ...fields,
    };
    calls.push(call);
    return call;
  };

  const getParticipants = conference =>
    calls.filter(call => call.parentId === conference.id);

  return {
    add,
    publish,
    getDeviceCalls,
    getVisibleCalls,
    getParticipants,
    getTopLevelCalls: () => getTopLevelCalls(calls),
    findById: id => calls.find(call => call.id === id),
    findByState: state =>
      getTopLevelCalls(calls).find(call => call.state === state),
    setState: (call, state) =>
      [call, ...getParticipants(call)].forEach(member => {
        member.state = state;
      }),
    remove: removedCalls => {
      calls = calls.filter(call => !removedCalls.includes(call));
    },
  };
};
