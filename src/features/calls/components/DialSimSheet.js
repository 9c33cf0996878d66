import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialStore } from '../../../store/StoreProvider';
import { SimSheet } from './SimSheet';

/** Asks for the SIM of a call that this screen is placing. Every screen has one. */
export const DialSimSheet = () => {
  const isFocused = useIsFocused();
  const pendingRequest = useDialStore(state => state.pendingRequest);
  const submitSimChoice = useDialStore(state => state.submitSimChoice);
  // Kept after the choice, so that the sheet has content while it slides out.
  const [shownRequest, setShownRequest] = useState(null);

  useEffect(() => {
    if (isFocused && pendingRequest) {
      setShownRequest(pendingRequest);
    }
  }, [isFocused, pendingRequest]);

  return (
    shownRequest && (
      <SimSheet
        call={shownRequest}
        isVisible={shownRequest === pendingRequest}
        onSelect={submitSimChoice}
        onClose={() => submitSimChoice('canceled')}
      />
    )
  );
};
