const CONNECTED_STATES = ['active', 'holding'];

export const isConnected = call => CONNECTED_STATES.includes(call.state);

export const getTopLevelCalls = calls =>
  calls.filter(call => !call.parentId && call.state !== 'disconnected');

const getCapabilities = (call, calls, carrier) => {
  const topLevelCalls = getTopLevelCalls(calls);
  const isParticipant = call.parentId !== null;
  const isConnectedTopLevel = !isParticipant && isConnected(call);
  const isActiveBesideHeldCall =
    isConnectedTopLevel &&
    call.state === 'active' &&
    topLevelCalls.some(other => other.state === 'holding');
  const isOnlyCall = topLevelCalls.length === 1;
  return {
    canHold: carrier.canHold && isConnectedTopLevel,
    canSwap: carrier.canHold && isActiveBesideHeldCall,
    canMerge: carrier.canMerge && isActiveBesideHeldCall,
    canAddCall: carrier.canAddCall && isConnectedTopLevel && isOnlyCall,
    canMute: carrier.canMute && call.state !== 'disconnected',
    canSeparate: isParticipant && isOnlyCall,
    canDisconnect: isParticipant,
  };
};

/** Maps the simulator's mutable call to the bridge's `Call`. */
export const toBridgeCall = (call, calls, carrierCapabilities) => ({
  id: call.id,
  number: call.number,
  callerName: call.callerName,
  state: call.state,
  direction: call.direction,
  startedAt: call.connectedAt ? new Date(call.connectedAt).toISOString() : null,
  simSlot: call.simSlot,
  isVoicemail: call.isVoicemail,
  isConference: call.isConference,
  isBypassed: call.isBypassed,
  parentId: call.parentId,
  ...getCapabilities(call, calls, carrierCapabilities),
  postDialWait: call.postDialWait,
  disconnectCause: call.disconnectCause,
});

const getLogType = call => {
  if (call.direction === 'outgoing') {
    return 'outgoing';
  }
  if (call.connectedAt) {
    return 'incoming';
  }
  return call.disconnectCause.code === 'rejected' ? 'rejected' : 'missed';
};

export const toCallLogEntry = (call, endedAt) => ({
  number: call.number,
  name: call.callerName,
  type: getLogType(call),
  date: new Date(call.createdAt).toISOString(),
  durationSec: call.connectedAt
    ? Math.max(Math.round((endedAt - call.connectedAt) / 1000), 0)
    : 0,
  simSlot: call.simSlot,
});
