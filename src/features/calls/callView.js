const STATES_BY_PRIORITY = [
  'ringing',
  'selectingSim',
  'dialing',
  'active',
  'holding',
];

const STATE_LABELS = {
  selectingSim: 'Choose a SIM',
  dialing: 'Dialing',
  ringing: 'Ringing',
  active: 'Active',
  holding: 'On hold',
};

const END_LABELS = {
  remote: 'They hung up',
  canceled: 'Canceled',
  missed: 'Missed',
  rejected: 'Declined',
  busy: 'Line busy',
  restricted: 'Not allowed',
  error: 'Failed',
};

const getPriority = call => STATES_BY_PRIORITY.indexOf(call.state);

/**
 * Derives what the call screen shows. `primaryCall` is the call that most needs
 * attention, the last to end if none is live, or null.
 */
export const deriveCallView = calls => {
  const liveCalls = calls.filter(call => call.state !== 'disconnected');
  // A participant whose conference has ended is an ordinary call again.
  const isParticipant = call =>
    liveCalls.some(({ id }) => id === call.parentId);
  const [livePrimaryCall, ...otherCalls] = liveCalls
    .filter(call => !isParticipant(call))
    .sort((first, second) => getPriority(first) - getPriority(second));
  const primaryCall = livePrimaryCall ?? calls.at(-1) ?? null;

  return {
    primaryCall,
    otherCalls,
    participants: liveCalls.filter(call => call.parentId === primaryCall.id),
  };
};

export const describeCallState = call => {
  if (call.state !== 'disconnected') {
    return STATE_LABELS[call.state];
  }
  const reason = END_LABELS[call.disconnectCause?.code];
  return reason ? `Call ended · ${reason}` : 'Call ended';
};
