/** The mute state and audio route, which all calls share. */
export const createAudio = device => {
  let isMuted = false;
  let selectedRoute = null;

  // A wired headset replaces the earpiece.
  const getAvailableRoutes = () => {
    const { hasHeadset, hasBluetooth } = device.state.audioDevices;
    return [
      hasHeadset ? 'headset' : 'earpiece',
      'speaker',
      ...(hasBluetooth ? ['bluetooth'] : []),
    ];
  };

  const getState = () => {
    const availableRoutes = getAvailableRoutes();
    const route = [selectedRoute, 'bluetooth', 'headset', 'earpiece'].find(
      candidate => availableRoutes.includes(candidate),
    );
    return { isMuted, route, availableRoutes };
  };

  const applyChange = change => {
    const previousJson = JSON.stringify(getState());
    change();
    const hasChanged = JSON.stringify(getState()) !== previousJson;
    if (hasChanged && device.state.isDefaultDialer) {
      device.events.emit('audioStateChanged', getState());
    }
  };

  return {
    getState,
    setMuted: value =>
      applyChange(() => {
        isMuted = value;
      }),
    /** A null `route` selects the default for the connected devices. */
    setRoute: route =>
      applyChange(() => {
        selectedRoute = route;
      }),
    setDevices: audioDevices =>
      applyChange(() => {
        selectedRoute = null;
        device.update({
          audioDevices: { ...device.state.audioDevices, ...audioDevices },
        });
      }),
    reset: () =>
      applyChange(() => {
        isMuted = false;
        selectedRoute = null;
      }),
  };
};
