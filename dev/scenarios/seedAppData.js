import { getNormalizedNumbers } from '../../src/screening/contactRecords';
import { buildPolicy, buildTagTable } from '../../src/screening/snapshot';
import { DEFAULT_DATA } from '../../src/store/persistence/collections';
import { createCollectionStorage } from '../../src/store/persistence/collectionStorage';
import { buildContactRecords } from './buildContactRecords';

const buildSyncedCollections = (device, tagsByContactId) => {
  const { regionCode } = device.state;
  const contacts = buildContactRecords(device.state.contacts, regionCode);
  return {
    addressBook: { regionCode, contacts },
    contactsSyncedAt: device.clock.now(),
    contactTags: Object.fromEntries(
      contacts
        .filter(contact => tagsByContactId[contact.id])
        .map(contact => [
          contact.id,
          {
            tag: tagsByContactId[contact.id],
            numbers: getNormalizedNumbers(contact),
          },
        ]),
    ),
  };
};

/** Writes the storage and the snapshot that an earlier launch would have left. */
export const seedAppData = async ({ device, deviceServices, appData }) => {
  const { settings, tagsByContactId = {}, screeningEvents = [] } = appData;
  const { storage, telecom } = deviceServices;
  const data = {
    ...DEFAULT_DATA,
    ...(device.state.permissions.contacts
      ? buildSyncedCollections(device, tagsByContactId)
      : {}),
    settings: { ...DEFAULT_DATA.settings, ...settings },
    screeningEvents,
    recentsSeenAt: device.clock.now(),
  };
  await createCollectionStorage(storage).write(data);
  await telecom.writeTagTable(JSON.stringify(buildTagTable(data)));
  await telecom.writePolicy(
    JSON.stringify(buildPolicy(data, device.state.regionCode)),
  );
};
