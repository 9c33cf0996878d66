import { useCaller } from '../../hooks/useCaller';

/** As `useCaller`, but a conference and voicemail are named instead of being private. */
export const useCallParty = call => {
  // The tones after a pause can be a PIN, and this shows over the lock screen.
  const [number] = call.number.split(/[,;]/);
  const caller = useCaller(number, call.callerName);
  if (call.isConference) {
    return {
      ...caller,
      name: null,
      title: 'Conference call',
      avatar: { icon: 'account-group' },
    };
  }
  if (call.isVoicemail) {
    return {
      ...caller,
      name: null,
      title: 'Voicemail',
      avatar: { icon: 'voicemail' },
    };
  }
  return caller;
};
