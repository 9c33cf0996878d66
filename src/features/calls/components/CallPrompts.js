import { useEffect } from 'react';
import { Dialog } from '../../../components/common/Dialog';
import { chooseSimSlot } from '../../../store/dialStore';
import {
  useCallStore,
  useDataStore,
  useDeviceStore,
  useLaunchStore,
} from '../../../store/StoreProvider';
import { SimSheet } from './SimSheet';

/** Finds a SIM for a call that another app started without one. */
const SimPrompt = ({ call }) => {
  const simSlots = useDeviceStore(state => state.simSlots);
  const defaultSim = useDataStore(state => state.settings.defaultSim);
  const isLoading = useLaunchStore(state => state.phase === 'loading');
  const selectCallSim = useCallStore(state => state.selectCallSim);
  const endCall = useCallStore(state => state.endCall);
  const simSlot = chooseSimSlot(simSlots, defaultSim);
  const hasDefault = Number.isInteger(simSlot);

  useEffect(() => {
    if (hasDefault) {
      selectCallSim(call.id, simSlot);
    }
  }, [hasDefault, call.id, simSlot, selectCallSim]);

  return (
    <SimSheet
      isAllowedWhileLocked
      call={call}
      isVisible={!isLoading && !hasDefault}
      onSelect={slot => selectCallSim(call.id, slot)}
      onClose={() => endCall(call.id)}
    />
  );
};

const WaitPrompt = ({ call }) => {
  const continuePostDial = useCallStore(state => state.continuePostDial);
  // The tones can be a PIN.
  const isLocked = useDeviceStore(state => state.isLocked);
  return (
    <Dialog
      isAllowedWhileLocked
      isVisible
      title="Send these tones?"
      message={
        isLocked ? 'Hidden while your phone is locked.' : call.postDialWait
      }
      confirm={{
        label: 'Send',
        onPress: () => continuePostDial(call.id, true),
      }}
      onClose={() => continuePostDial(call.id, false)}
    />
  );
};

/** The question that `call` is waiting on, if any. */
export const CallPrompts = ({ call }) => {
  if (call.state === 'selectingSim') {
    return <SimPrompt call={call} />;
  }
  return call.state === 'active' && call.postDialWait ? (
    <WaitPrompt call={call} />
  ) : null;
};
