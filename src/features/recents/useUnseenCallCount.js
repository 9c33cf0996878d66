import { takeWhile } from 'es-toolkit/array';
import { MAX_BADGE_COUNT } from '../../constants/limits';
import { useCallLogQuery } from '../../hooks/useCallLogQuery';
import { useDataStore } from '../../store/StoreProvider';

const readMissedCalls = async readCallLog => ({
  entries: await readCallLog({ limit: MAX_BADGE_COUNT, type: 'missed' }),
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
