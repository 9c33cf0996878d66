import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';

/** @typedef {'granted' | 'notRequested' | 'denied' | 'permanentlyDenied' | 'unavailable'} AccessStatus */

/** What the app needs in order to work fully, in the order that it asks. */
export const REQUIREMENTS = ['contacts', 'phone', 'callLog', 'dialerRole'];
const ACCESS_NAMES = [...REQUIREMENTS, 'notifications'];

const READ_FAILURE_MESSAGE = 'Couldn’t check your phone’s settings.';

export const selectIsGranted = name => state =>
  state.access[name] === 'granted';

export const selectMissingRequirement = state =>
  REQUIREMENTS.find(name => state.access[name] !== 'granted') ?? null;

export const selectHasDualSim = state => state.simSlots.length > 1;

/** The state of the phone itself: permissions, role, SIMs, region and lock. */
export const createDeviceStore = ({ telecom, permissions }, { toastStore }) =>
  createStore((set, get) => {
    const { runWithToast } = toastStore.getState();

    const setGranted = (name, isGranted) => {
      const { access } = get();
      if (isGranted !== (access[name] === 'granted')) {
        set({
          access: { ...access, [name]: isGranted ? 'granted' : 'denied' },
        });
      }
    };

    const refreshAccess = async name =>
      setGranted(
        name,
        await (name === 'dialerRole'
          ? telecom.isDefaultDialer()
          : permissions.check(name)),
      );

    const refreshSimSlots = async () => {
      const simSlots = await telecom.getSimSlots();
      if (!isEqual(simSlots, get().simSlots)) {
        set({ simSlots });
      }
    };

    const refreshDeviceState = async () => {
      const previous = get();
      const { isLocked, lastEmergencyCallAt, ...deviceState } =
        await telecom.getDeviceState();
      // An event that arrived during the read is newer than its result.
      const current = get();
      set({
        ...deviceState,
        ...(current.lockRevision === previous.lockRevision && { isLocked }),
        ...(current.lastEmergencyCallAt === previous.lastEmergencyCallAt && {
          lastEmergencyCallAt,
        }),
      });
    };

    return {
      /** @type {Record<string, AccessStatus>} */
      access: Object.fromEntries(
        ACCESS_NAMES.map(name => [name, 'notRequested']),
      ),
      simSlots: [],
      regionCode: null,
      is24HourFormat: false,
      canUseFullScreenIntent: true,
      lastEmergencyCallAt: null,
      isLocked: false,
      /** Counts lock events, which can repeat a value; each one needs a confirmation. */
      lockRevision: 0,
      /** Counts refreshes. The clock or the time zone may have changed before one. */
      refreshCount: 0,

      refreshDevice: async () => {
        await Promise.all(
          [
            refreshDeviceState,
            refreshSimSlots,
            ...ACCESS_NAMES.map(name => () => refreshAccess(name)),
          ].map(refresh => runWithToast(refresh, READ_FAILURE_MESSAGE)),
        );
        set({ refreshCount: get().refreshCount + 1 });
      },

      refreshSimSlots: () =>
        runWithToast(refreshSimSlots, READ_FAILURE_MESSAGE),

      /** Shows the system's dialog. The role can grant permissions too, so all are read again. */
      requestAccess: async name => {
        const status = await runWithToast(
          () =>
            name === 'dialerRole'
              ? telecom.requestDialerRole()
              : permissions.request(name),
          'Couldn’t ask for that permission. Try again.',
        );
        if (status) {
          set({ access: { ...get().access, [name]: status } });
        }
        await get().refreshDevice();
      },

      /** Resolves to whether the phone is unlocked. */
      requestUnlock: async () =>
        !get().isLocked ||
        Boolean(
          await runWithToast(telecom.requestUnlock, 'Unlock your phone first.'),
        ),

      handleDialerStatusChanged: ({ isDefaultDialer }) =>
        setGranted('dialerRole', isDefaultDialer),

      handleLockStateChanged: ({ isLocked }) =>
        set({ isLocked, lockRevision: get().lockRevision + 1 }),

      handleEmergencyCallRecorded: ({ lastEmergencyCallAt }) =>
        set({ lastEmergencyCallAt }),
    };
  });
