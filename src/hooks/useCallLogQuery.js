import { useEffect, useState } from 'react';
import { selectIsGranted } from '../store/deviceStore';
import { useCallLogStore, useDeviceStore } from '../store/StoreProvider';

const EMPTY_RESULT = { entries: [], hasMoreEntries: false, status: 'loaded' };

/**
 * Runs `runQuery(readCallLog)`, and again when that function or the log changes.
 * Returns its `{ entries, hasMoreEntries }` with a `status` of 'loading', 'loaded'
 * or 'failed'. The previous entries stay during a reload; without the Call Log
 * permission there are none.
 */
export const useCallLogQuery = runQuery => {
  const hasPermission = useDeviceStore(selectIsGranted('callLog'));
  const revision = useCallLogStore(state => state.revision);
  const readCallLog = useCallLogStore(state => state.readCallLog);
  const [result, setResult] = useState({ ...EMPTY_RESULT, status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const updateResult = changes => {
      if (isCurrent) {
        setResult(previous => ({ ...previous, ...changes }));
      }
    };
    if (hasPermission) {
      runQuery(readCallLog).then(
        page => updateResult({ ...page, status: 'loaded' }),
        () => updateResult({ status: 'failed' }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [hasPermission, revision, readCallLog, runQuery]);

  return hasPermission ? result : EMPTY_RESULT;
};
