import { chunk } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { SYNC_INTERVAL_MS } from '../../constants/limits';
import { indexContactsById } from '../../screening/callerIndex';
import {
  createContactRecord,
  isRecordCurrent,
  sortContacts,
} from '../../screening/contactRecords';
import { mergeTags } from '../../screening/tagMerge';
import { formatCount } from '../../utils/text';
import { selectIsGranted } from '../deviceStore';
import { readDeviceContacts } from './readDeviceContacts';
import { hasUnreadableTags } from './snapshotFiles';

const SYNC_FAILURE_MESSAGE = 'Couldn’t sync your contacts. Try again.';

// Parsing numbers is the slow step. One batch stays well under 50 ms.
const BATCH_SIZE = 100;

export const createSyncActions = ({
  services,
  get,
  set,
  showToast,
  getRegionCode,
  deviceStore,
  commit,
}) => {
  const { clock } = services;
  const enqueueSync = pLimit(1);

  const yieldToEventLoop = () =>
    new Promise(resolve => clock.setTimer(resolve, 0));

  const canReadContacts = () =>
    selectIsGranted('contacts')(deviceStore.getState());

  /** Reuses every record that has not changed, and `previous` itself if none has. */
  const buildAddressBook = async (deviceContacts, previous, regionCode) => {
    const isSameRegion = previous.regionCode === regionCode;
    const recordsById = indexContactsById(previous.contacts);
    const records = [];
    const changedContacts = [];
    deviceContacts.forEach(contact => {
      const record = recordsById.get(contact.id);
      if (record && isSameRegion && isRecordCurrent(record, contact)) {
        records.push(record);
      } else {
        changedContacts.push(contact);
      }
    });
    if (
      isSameRegion &&
      changedContacts.length === 0 &&
      records.length === previous.contacts.length
    ) {
      return previous;
    }

    for (const batch of chunk(changedContacts, BATCH_SIZE)) {
      records.push(
        ...batch.map(contact => createContactRecord(contact, regionCode)),
      );
      set({ syncProgress: records.length / deviceContacts.length });
      await yieldToEventLoop();
    }
    const contacts = sortContacts(records);
    await yieldToEventLoop();
    return { regionCode, contacts };
  };

  // Runs at commit time, so that a tag set during the sync is merged too.
  const getAddressBookChanges = (state, addressBook) => {
    const isUnchanged =
      addressBook === state.addressBook &&
      !state.unreadableNames.includes('addressBook');
    if (isUnchanged) {
      return {};
    }
    // While tags are unreadable, this makes the commit refuse the contacts too.
    // Saving them unmerged would cost the tags if they load again later.
    const tags = mergeTags({
      previousContactsById: indexContactsById(state.addressBook.contacts),
      contacts: addressBook.contacts,
      contactTags: state.contactTags,
      numberTags: state.numberTags,
    });
    return { addressBook, ...tags };
  };

  const runSync = (readContacts, getExtraChanges) => {
    const { deletionCount } = get();
    return enqueueSync(async () => {
      set({ syncProgress: 0 });
      const addressBook = await readContacts()
        .then(contacts =>
          buildAddressBook(contacts, get().addressBook, getRegionCode()),
        )
        .catch(() => null);
      const isSaved = await commit(state => {
        if (state.deletionCount !== deletionCount) {
          return null;
        }
        if (addressBook === null) {
          throw new Error('The device contacts could not be read');
        }
        return {
          ...getAddressBookChanges(state, addressBook),
          ...getExtraChanges(),
        };
      }, SYNC_FAILURE_MESSAGE);
      set({ syncProgress: null, hasSyncFailed: !isSaved });
      return isSaved && get().deletionCount === deletionCount;
    });
  };

  const syncContacts = async () =>
    canReadContacts() &&
    runSync(
      () => readDeviceContacts(services.contacts, get()),
      () => ({ contactsSyncedAt: clock.now() }),
    );

  return {
    /** From 0 to 1 during a sync, else null. */
    syncProgress: null,
    hasSyncFailed: false,

    syncContacts,

    /** A sync that the owner asked for, which says how it ended. */
    requestSync: async () => {
      if (!canReadContacts()) {
        showToast('Ringfence needs the Contacts permission to sync.');
      } else if (await syncContacts()) {
        const contactCount = get().addressBook.contacts.length;
        showToast(`${formatCount(contactCount, 'contact')} synced`);
      }
    },

    /** The automatic sync. It waits until the owner has left Onboarding once. */
    syncContactsIfDue: async () => {
      const { settings, addressBook, contactsSyncedAt, unreadableNames } =
        get();
      const hasLeftOnboarding =
        settings.onboardingDone || settings.onboardingSkipped;
      const isSyncing = enqueueSync.activeCount + enqueueSync.pendingCount > 0;
      if (!hasLeftOnboarding || isSyncing || hasUnreadableTags(get())) {
        return;
      }
      const hasRegionChanged =
        addressBook.contacts.length > 0 &&
        addressBook.regionCode !== getRegionCode();
      const isDue =
        contactsSyncedAt === null ||
        Math.abs(clock.now() - contactsSyncedAt) > SYNC_INTERVAL_MS ||
        unreadableNames.includes('addressBook');

      if (isDue && canReadContacts()) {
        await syncContacts();
      } else if (hasRegionChanged) {
        // Normalizing the stored raw numbers again needs no permission.
        await runSync(
          async () => get().addressBook.contacts,
          () => ({}),
        );
      }
    },
  };
};
