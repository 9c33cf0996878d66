import { useSimulatorUpdates } from '../useSimulatorUpdates';
import { ContactEditor } from './ContactEditor';
import { HomeScreen, LockScreen } from './IdleScreens';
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
  const { dialog } = simulator.getDeviceState();

  return (
    <>
      <FullScreenSurface simulator={simulator} />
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
