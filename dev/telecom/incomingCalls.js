import { normalizeNumber } from '../../src/utils/phoneNumber';
import { findDeviceContact } from '../device/numberLookup';
import { SAME_CALL_TOLERANCE_MS } from './FakeScreeningEngine';

const REDELIVERY_INTERVAL_MS = 50;
const UNSCREENED = { decision: 'allowed' };

/** Returns `receiveCall`, which takes a call through screening to the ringer. */
export const createCallReceiver = parts => {
  const { device, engine, lifecycle, dialer, callLog, notifications } = parts;
  const lastDeliveryByNumber = new Map();

  // The engine takes two deliveries under a second apart for one call.
  const advancePastPreviousCall = normalized => {
    const elapsedMs =
      device.clock.now() - (lastDeliveryByNumber.get(normalized) ?? -Infinity);
    if (Math.abs(elapsedMs) < SAME_CALL_TOLERANCE_MS) {
      device.clock.advance(SAME_CALL_TOLERANCE_MS - elapsedMs);
    }
  };

  const announceEvent = (event, callerName) => {
    const { policy } = engine.getSnapshot();
    if (event.decision === 'rejected' && policy.notifyOnReject) {
      notifications.postRejectedCall({
        number: event.normalized,
        callerName,
        profileName: policy.profiles[event.profile].name,
      });
    }
    device.events.emit('screeningEventRecorded');
  };

  const screenDeliveries = (call, screenedSimSlot, deliveryCount) => {
    const results = Array.from({ length: deliveryCount }, (_, index) =>
      engine.screenCall({
        number: call.number,
        createdAt: call.createdAt + index * REDELIVERY_INTERVAL_MS,
        simSlot: screenedSimSlot,
        isEmergencyNumber: dialer.isEmergencyNumber(call.number),
      }),
    );
    results
      .filter(result => result.isNewEvent)
      .forEach(result => announceEvent(result.event, call.callerName));
    return results.at(-1);
  };

  const logRejectedCall = (call, isBlocked) =>
    callLog.addEntryAfterDelay({
      number: call.number,
      name: call.callerName,
      type: 'rejected',
      date: new Date(call.createdAt).toISOString(),
      simSlot: call.simSlot,
      isBlocked,
    });

  return async ({
    number,
    simSlot = device.state.sims[0]?.slot ?? null,
    skipsScreeningService = false,
    deliveryCount = 1,
  }) => {
    const { regionCode, permissions, isDefaultDialer } = device.state;
    const normalized = normalizeNumber(number, regionCode);
    advancePastPreviousCall(normalized);
    const contact = findDeviceContact(device, number);
    const call = {
      number: number ?? '',
      callerName: (permissions.contacts && contact?.displayName) || null,
      createdAt: device.clock.now(),
      simSlot,
    };
    lastDeliveryByNumber.set(normalized, call.createdAt);

    // Without the Contacts permission, Android hides saved callers from the
    // screening service. Only the in-call service's fallback knows the SIM.
    const usesFallback =
      skipsScreeningService || (contact !== undefined && !permissions.contacts);
    const { decision } = isDefaultDialer
      ? screenDeliveries(call, usesFallback ? simSlot : null, deliveryCount)
      : UNSCREENED;

    if (decision === 'rejected') {
      logRejectedCall(call, !usesFallback);
    } else {
      lifecycle.startCall({
        ...call,
        direction: 'incoming',
        state: 'ringing',
        isBypassed: decision === 'bypassed',
      });
    }
    device.notifyChange();
    return { decision };
  };
};
