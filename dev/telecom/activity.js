/** The app's activity: its launch requests, and its cover on the lock screen. */
export const createActivity = ({ device, calls }) => {
  let launchRequest = null;

  const requestLaunch = request => {
    launchRequest = request;
    device.events.emit('launchRequested');
    device.events.emit('activityStarted', request);
  };

  const setLocked = isLocked => {
    device.update({
      isLocked,
      isCoverVisible: isLocked && calls.getVisibleCalls().length > 0,
    });
    device.events.emit('lockStateChanged', { isLocked });
  };

  return {
    requestLaunch,
    setLocked,
    takeLaunchRequest: () => {
      const request = launchRequest;
      launchRequest = null;
      return request;
    },
    showCall: isFirstCall => {
      if (isFirstCall && device.state.isLocked) {
        setLocked(true);
      }
      requestLaunch({ type: 'call' });
    },
    removeCover: () => device.update({ isCoverVisible: false }),
  };
};
