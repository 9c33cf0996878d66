import { useCallback, useMemo, useRef, useState } from 'react';
import { useCallLogQuery } from '../../hooks/useCallLogQuery';
import { useRegionCode } from '../../hooks/useRegionCode';
import { buildCallHistory } from '../../screening/callHistory';
import { useCallLogStore, useDataStore } from '../../store/StoreProvider';
import { buildRecentsItems, FILTERS, PAGE_SIZE } from './recentsItems';

/** The paged, live list for one `filter`, which must not change while mounted. */
export const useRecents = filter => {
  const regionCode = useRegionCode();
  const events = useDataStore(state => state.screeningEvents);
  const revision = useCallLogStore(state => state.revision);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const lastRead = useRef({ revision: null, entries: [] });

  // A higher limit reads only the next page. A changed log is read from the top.
  const readPages = useCallback(
    async readCallLog => {
      const { revision: readRevision, entries: readEntries } = lastRead.current;
      const canAppend = readRevision === revision && readEntries.length < limit;
      const knownEntries = canAppend ? readEntries : [];
      const lastEntry = knownEntries.at(-1);
      const page = await readCallLog({
        limit: limit - knownEntries.length,
        before: lastEntry && { date: lastEntry.date, id: lastEntry.id },
        type: FILTERS[filter].logType,
      });
      const entries = knownEntries.concat(page);
      lastRead.current = { revision, entries };
      return { entries, hasMoreEntries: entries.length === limit };
    },
    [filter, limit, revision],
  );
  const { entries, hasMoreEntries, status } = useCallLogQuery(readPages);

  const items = useMemo(
    () =>
      buildRecentsItems(
        buildCallHistory({ entries, events, hasMoreEntries, regionCode }),
        filter,
      ),
    [entries, events, hasMoreEntries, regionCode, filter],
  );

  const loadNextPage = () => {
    if (hasMoreEntries) {
      setLimit(entries.length + PAGE_SIZE);
    }
  };

  return { items, status, loadNextPage };
};
