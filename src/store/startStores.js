import { selectIsGranted } from './deviceStore';

/**
 * Loads the stores and keeps them current. Returns `launch`, a promise of the
 * launch work, and `stop`, which removes every listener.
 */
export const startStores = ({ telecom, system }, stores) => {
  const device = stores.deviceStore.getState();
  const data = stores.dataStore.getState();
  const calls = stores.callStore.getState();
  const callLog = stores.callLogStore.getState();
  const { takeLaunchRequest, finishLoading } = stores.launchStore.getState();

  // Calls are read apart from storage, so that a ringing call never waits for it.
  const refreshNativeState = () =>
    Promise.all([
      calls.refreshCalls(),
      device.refreshDevice(),
      takeLaunchRequest(),
    ]);

  const importAndSync = async () => {
    await data.importScreeningEvents();
    await data.syncContactsIfDue();
  };

  const launchApp = async () => {
    await Promise.all([refreshNativeState(), data.loadData()]);
    finishLoading();
    await data.rewriteSnapshot();
    await importAndSync();
  };

  const resumeApp = async () => {
    await refreshNativeState();
    callLog.invalidateCallLog();
    if (stores.dataStore.getState().isSnapshotInvalid) {
      await data.rewriteSnapshot();
    }
    await importAndSync();
  };

  const handleDeviceChange = (state, previousState) => {
    if (stores.launchStore.getState().phase === 'loading') {
      return;
    }
    const hasContactsAccess = selectIsGranted('contacts');
    const hasGainedAccess =
      hasContactsAccess(state) && !hasContactsAccess(previousState);
    const hasRegionChanged = state.regionCode !== previousState.regionCode;
    if (hasRegionChanged) {
      data.rewriteSnapshot();
    }
    if (hasGainedAccess || hasRegionChanged) {
      data.syncContactsIfDue();
    }
  };

  const telecomListeners = {
    callAdded: calls.handleCallChanged,
    callStateChanged: calls.handleCallChanged,
    callRemoved: calls.handleCallRemoved,
    audioStateChanged: calls.handleAudioStateChanged,
    dialerStatusChanged: device.handleDialerStatusChanged,
    lockStateChanged: device.handleLockStateChanged,
    emergencyCallRecorded: device.handleEmergencyCallRecorded,
    screeningEventRecorded: data.importScreeningEvents,
    callLogChanged: callLog.invalidateCallLog,
    launchRequested: takeLaunchRequest,
  };
  const subscriptions = [
    system.addForegroundListener(resumeApp),
    { remove: stores.deviceStore.subscribe(handleDeviceChange) },
    ...Object.entries(telecomListeners).map(([eventName, listener]) =>
      telecom.addListener(eventName, listener),
    ),
  ];

  return {
    launch: launchApp(),
    stop: () => subscriptions.forEach(subscription => subscription.remove()),
  };
};
