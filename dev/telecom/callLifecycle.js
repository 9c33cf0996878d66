import { toCallLogEntry } from './callMapper';

/** The transitions that the app's commands and the remote side share. */
export const createCallLifecycle = parts => {
  const { device, calls, callLog, notifications, audio, activity } = parts;

  const startCall = fields => {
    const isFirstCall = calls.getTopLevelCalls().length === 0;
    const call = calls.add(fields);
    calls.publish();
    if (device.state.isDefaultDialer) {
      activity.showCall(isFirstCall);
    }
    return call;
  };

  const logCall = call => {
    const entry = toCallLogEntry(call, device.clock.now());
    callLog.addEntryAfterDelay(entry);
    if (entry.type === 'missed') {
      notifications.postMissedCall(call);
    }
  };

  /** Returns the conference, in an array, if fewer than two participants remain. */
  const dissolveSmallConference = conference => {
    const participants = calls
      .getParticipants(conference)
      .filter(call => call.state !== 'disconnected');
    if (participants.length > 1) {
      return [];
    }
    participants.forEach(call => {
      call.parentId = null;
    });
    conference.state = 'disconnected';
    conference.disconnectCause = { code: 'other', description: null };
    return [conference];
  };

  const removeCalls = endedCalls => {
    calls.publish();
    calls.remove(endedCalls);
    if (calls.getTopLevelCalls().length === 0) {
      audio.reset();
      activity.removeCover();
    }
    calls.publish();
  };

  const disconnectCall = (call, code, description = null) => {
    const endedCalls = [call, ...calls.getParticipants(call)];
    endedCalls.forEach(endedCall => {
      endedCall.state = 'disconnected';
      endedCall.postDialWait = null;
      endedCall.disconnectCause = { code, description };
    });
    endedCalls.filter(endedCall => !endedCall.isConference).forEach(logCall);
    const conference = calls.findById(call.parentId);
    removeCalls([
      ...endedCalls,
      ...(conference ? dissolveSmallConference(conference) : []),
    ]);
  };

  /** A line has one active and one held call, so a third ends the held one. */
  const holdActiveCall = () => {
    const activeCall = calls.findByState('active');
    if (!activeCall) {
      return;
    }
    if (!device.state.carrierCapabilities.canHold) {
      disconnectCall(activeCall, 'local');
      return;
    }
    const heldCall = calls.findByState('holding');
    if (heldCall) {
      disconnectCall(heldCall, 'local');
    }
    calls.setState(activeCall, 'holding');
  };

  /** Sends the tones of `digits` up to the first wait character. */
  const sendPostDialDigits = (call, digits) => {
    const [tones, ...remainder] = digits.split(';');
    device.records.dtmfTones.push(...tones.replace(/[^\d*#]/g, ''));
    call.postDialWait = remainder.join(';') || null;
  };

  const connectCall = call => {
    call.state = 'active';
    call.connectedAt = device.clock.now();
    sendPostDialDigits(call, call.number.replace(/^[^,;]*/, ''));
    calls.publish();
  };

  return {
    startCall,
    connectCall,
    disconnectCall,
    holdActiveCall,
    sendPostDialDigits,
    dissolveSmallConference,
    removeCalls,
  };
};
