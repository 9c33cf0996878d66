import { createNumberMatcher } from '../device/numberLookup';
import { requirePermission } from '../device/serviceError';

const CALL_LOG_DELAY_MS = 500;

const compareNewestFirst = (first, second) => {
  if (first.date === second.date) {
    return Number(second.id) - Number(first.id);
  }
  return first.date < second.date ? 1 : -1;
};

/** The system's call log. Entries are given without an `id`. */
export const createCallLog = device => {
  let entries = [];
  let lastId = 0;

  const insertEntries = newEntries => {
    const rows = newEntries.map(entry => ({
      name: null,
      durationSec: 0,
      simSlot: null,
      isBlocked: false,
      ...entry,
      id: String(++lastId),
    }));
    entries = [...rows, ...entries].sort(compareNewestFirst);
    if (device.state.permissions.callLog) {
      device.events.emit('callLogChanged');
    }
  };

  return {
    replaceEntries: newEntries => {
      entries = [];
      insertEntries(newEntries);
    },
    addEntryAfterDelay: entry => {
      device.clock.setTimer(() => insertEntries([entry]), CALL_LOG_DELAY_MS);
    },
    getEntries: () => entries,
    readPage: ({ limit, before, type, number }) => {
      requirePermission(device, 'callLog');
      const hasNumber = number
        ? createNumberMatcher(number, device.state.regionCode)
        : () => true;
      return entries
        .filter(
          entry =>
            (!before || compareNewestFirst(before, entry) < 0) &&
            (!type || entry.type === type) &&
            hasNumber(entry.number),
        )
        .slice(0, limit)
        .map(entry => ({ ...entry }));
    },
  };
};
