import mitt from 'mitt';

/**
 * Opens and closes the app on `simulator`. `mountApp(services)` renders one
 * launch and returns a function that unmounts it.
 */
export const createAppLauncher = (simulator, mountApp) => {
  const events = mitt();
  let appState = 'closed';
  let unmountApp = null;
  let wasOpenedByCall = false;

  const setAppState = state => {
    appState = state;
    wasOpenedByCall = false;
    events.emit('change');
  };

  const openApp = () => {
    if (appState === 'closed') {
      unmountApp = mountApp(simulator.createServices());
    } else if (appState === 'background') {
      simulator.returnToForeground();
    }
    setAppState('foreground');
  };

  const closeApp = () => {
    if (appState !== 'closed') {
      // A killed process runs no cleanup, so the services disconnect first.
      simulator.disconnectApp();
      unmountApp();
      setAppState('closed');
    }
  };

  const goHome = () => {
    if (appState === 'foreground') {
      setAppState('background');
    }
  };

  simulator.addListener('activityStarted', request => {
    const isForCallOnly =
      request.type === 'call' && (appState !== 'foreground' || wasOpenedByCall);
    openApp();
    wasOpenedByCall = isForCallOnly;
  });

  simulator.addListener('callRemoved', () => {
    if (wasOpenedByCall && simulator.getCalls().length === 0) {
      goHome();
    }
  });

  return {
    openApp,
    closeApp,
    goHome,
    getAppState: () => appState,
    /** Calls `listener` on any change of the device or the app's state. */
    subscribe: listener => {
      const subscription = simulator.addListener('*', listener);
      events.on('change', listener);
      return () => {
        subscription.remove();
        events.off('change', listener);
      };
    },
  };
};
