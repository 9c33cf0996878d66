import { useCaller } from '../../hooks/useCaller';
import {
  findContactByExtension,
  getCallerIndex,
} from '../../screening/callerIndex';
import { useDataStore } from '../../store/StoreProvider';
import { getDisplayedNumber } from './callView';

/** As `useCaller`, but a conference and voicemail are named instead of being private, and an extension selects its contact. */
export const useCallParty = call => {
  const caller = useCaller(getDisplayedNumber(call), call.callerName);
  const extensionContact = useDataStore(state =>
    findContactByExtension(
      getCallerIndex(state),
      caller.normalized,
      call.number,
    ),
  );
  if (extensionContact?.displayName) {
    const { displayName: name, photoUri } = extensionContact;
    return { ...caller, name, title: name, avatar: { name, photoUri } };
  }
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
