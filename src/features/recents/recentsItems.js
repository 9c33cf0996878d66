import { startOfDay } from 'date-fns/startOfDay';

export const PAGE_SIZE = 50;

/** `logType` narrows the call-log query; `kinds` are the HistoryRow kinds to list. */
export const FILTERS = {
  all: { label: 'All', logType: null, kinds: null },
  missed: { label: 'Missed', logType: 'missed', kinds: ['missed'] },
  rejected: {
    label: 'Rejected',
    logType: 'rejected',
    kinds: ['rejected', 'declined', 'blocked'],
  },
};

/** Keeps the `rows` of `filter`, and puts a `{ key, dayStart }` heading before each day. */
export const buildRecentsItems = (rows, filter) => {
  const { kinds } = FILTERS[filter];
  const items = [];
  let dayStart = Infinity;
  for (const row of rows) {
    if (kinds === null || kinds.includes(row.kind)) {
      if (row.time < dayStart) {
        dayStart = startOfDay(row.time).getTime();
        items.push({ key: `day-${dayStart}`, dayStart });
      }
      items.push(row);
    }
  }
  return items;
};
