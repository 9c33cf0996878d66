import { useSimulatorUpdates } from '../useSimulatorUpdates';
import { ContactEditor } from './ContactEditor';
import { HomeScreen, LockScreen } from './IdleScreens';
import { SystemCallNotice } from './SystemCallNotice';
import { TimePicker } from './TimePicker';

const FullScreenSurface = ({ simulator }) => {
  const { isLocked, isCoverVisible, isDefaultDialer } =
    simulator.getDeviceState();
  const isAppInForeground = simulator.getAppState() === 'foreground';
  const isShowingCall =
    isAppInForeground && isDefaultDialer && simulator.getCalls().length > 0;

  if (isLocked && !isShowingCall) {
    return <LockScreen simulator={simulator} />;
  }
  if (!isAppInForeground) {
    return <HomeScreen simulator={simulator} />;
  }
  return isCoverVisible ? <div className="sim lock-cover" /> : null;
};

/** Stand-ins for what Android draws over the app. */
export const SystemSurfaces = ({ simulator }) => {
  useSimulatorUpdates(simulator);
  // A ringing call comes to the front of every dialog.
  const isRinging = simulator.getCalls().some(call => call.state === 'ringing');
  const dialog = isRinging ? null : simulator.getDeviceState().dialog;

  return (
    <>
      <FullScreenSurface simulator={simulator} />
      <SystemCallNotice simulator={simulator} />
      {dialog?.type === 'timePicker' && (
        <TimePicker request={dialog} onClose={simulator.closeTimePicker} />
      )}
      {dialog?.type === 'contactEditor' && (
        <ContactEditor
          contact={simulator
            .getDeviceContacts()
            .find(contact => contact.id === dialog.contactId)}
          number={dialog.number}
          onClose={simulator.closeContactEditor}
        />
      )}
    </>
  );
};
