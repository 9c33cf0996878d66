import { orderBy, uniqBy } from 'es-toolkit/array';
import { useCallback, useMemo, useState } from 'react';
import { useCallLogQuery } from '../../hooks/useCallLogQuery';
import { useRegionCode } from '../../hooks/useRegionCode';
import { buildCallHistory } from '../../screening/callHistory';
import { useDataStore } from '../../store/StoreProvider';
import { getMatchKey } from '../../utils/phoneNumber';

const PAGE_SIZE = 10;

// The log cannot be queried for withheld calls, so its newest entries are filtered.
const WITHHELD_SCAN_LIMIT = 1000;

const readWithheldCalls = async readCallLog =>
  (await readCallLog({ limit: WITHHELD_SCAN_LIMIT })).filter(
    entry => entry.number === '',
  );

/**
 * The calls of one caller, newest first. `numbers` is a stable list of
 * `{ raw, normalized }`; a withheld caller has one with both empty.
 */
export const useCallerHistory = numbers => {
  const regionCode = useRegionCode();
  const allEvents = useDataStore(state => state.screeningEvents);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  // One entry beyond the limit tells whether there is more to show.
  const readEntries = useCallback(
    async readCallLog => {
      const limit = rowLimit + 1;
      const pages = await Promise.all(
        numbers.map(({ raw }) =>
          raw === ''
            ? readWithheldCalls(readCallLog)
            : readCallLog({ limit, number: raw }),
        ),
      );
      const entries = orderBy(
        uniqBy(pages.flat(), entry => entry.id),
        ['date'],
        ['desc'],
      ).slice(0, limit);
      return { entries, hasMoreEntries: entries.length === limit };
    },
    [numbers, rowLimit],
  );
  const { entries, hasMoreEntries, status } = useCallLogQuery(readEntries);

  const rows = useMemo(() => {
    const keys = numbers.map(({ normalized }) => getMatchKey(normalized));
    const events = allEvents.filter(event =>
      keys.includes(getMatchKey(event.normalized)),
    );
    return buildCallHistory({ entries, events, hasMoreEntries, regionCode });
  }, [numbers, allEvents, entries, hasMoreEntries, regionCode]);

  return {
    rows: rows.slice(0, rowLimit),
    status,
    hasMoreRows: rows.length > rowLimit,
    showMoreRows: () => setRowLimit(rowLimit + PAGE_SIZE),
  };
};
