import { useCaller } from '../../hooks/useCaller';
import { getDisplayedNumber } from './callView';

/** As `useCaller`, but a conference and voicemail are named instead of being private. */
export const useCallParty = call => {
  const caller = useCaller(getDisplayedNumber(call), call.callerName);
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
