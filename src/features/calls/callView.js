import { isLiveCall } from '../../store/callStore';
import { removePostDialTail } from '../../utils/phoneNumber';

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
  const liveCalls = calls.filter(isLiveCall);
  // A participant whose conference has ended is an ordinary call again.
  const isParticipant = call =>
    liveCalls.some(({ id }) => id === call.parentId);
  const [livePrimaryCall, ...otherCalls] = liveCalls
    .filter(call => !isParticipant(call))
    .sort((first, second) => getPriority(first) - getPriority(second));
  const lastEndedCall = calls
    .filter(call => !calls.some(({ id }) => id === call.parentId))
    .at(-1);
  const primaryCall = livePrimaryCall ?? lastEndedCall ?? null;

  return {
    primaryCall,
    otherCalls,
    participants: liveCalls.filter(call => call.parentId === primaryCall.id),
  };
};

/** The tones after a pause can be a PIN, and a call shows over the lock screen. */
export const getDisplayedNumber = call => removePostDialTail(call.number);

/** Says what answering does to `otherCalls`, or returns null if nothing. */
export const describeAnswerEffect = otherCalls => {
  const currentCall = otherCalls.find(({ state }) =>
    ['dialing', 'active'].includes(state),
  );
  if (!currentCall) {
    return null;
  }
  if (otherCalls.some(({ state }) => state === 'holding')) {
    return 'Answering ends one of your calls.';
  }
  return currentCall.canHold
    ? 'Answering puts your current call on hold.'
    : 'Answering ends your current call.';
};

export const describeCallState = call => {
  if (isLiveCall(call)) {
    return STATE_LABELS[call.state];
  }
  const reason = END_LABELS[call.disconnectCause?.code];
  return reason ? `Call ended · ${reason}` : 'Call ended';
};
