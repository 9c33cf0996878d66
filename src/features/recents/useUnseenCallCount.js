import { takeWhile } from 'es-toolkit/array';
import { useCallLogQuery } from '../../hooks/useCallLogQuery';
import { useDataStore } from '../../store/StoreProvider';

// The tab's badge stops at 99.
const MAX_MISSED_CALLS = 99;

const readMissedCalls = async readCallLog => ({
  entries: await readCallLog({ limit: MAX_MISSED_CALLS, type: 'missed' }),
});

/** Counts the missed and rejected calls since Recents was last seen. */
export const useUnseenCallCount = () => {
  const seenAt = useDataStore(state => state.recentsSeenAt);
  const events = useDataStore(state => state.screeningEvents);
  const { entries } = useCallLogQuery(readMissedCalls);
  const isUnseen = isoTime => Date.parse(isoTime) > seenAt;

  const missedCalls = entries.filter(entry => isUnseen(entry.date));
  const rejectedCalls = takeWhile(events, event =>
    isUnseen(event.receivedAt),
  ).filter(event => event.decision === 'rejected');
  return missedCalls.length + rejectedCalls.length;
};
