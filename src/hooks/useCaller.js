import { useMemo } from 'react';
import { describeCaller } from '../screening/callerDescription';
import { getCallerIndex, identifyCaller } from '../screening/callerIndex';
import { useDataStore } from '../store/StoreProvider';
import { useRegionCode } from './useRegionCode';

/** Returns the result of `describeCaller`, and keeps it current. */
export const useCaller = (number, fallbackName = null) => {
  const regionCode = useRegionCode();
  const callerIndex = useDataStore(getCallerIndex);

  return useMemo(
    () =>
      describeCaller({ number, fallbackName, regionCode }, normalized =>
        identifyCaller(callerIndex, normalized),
      ),
    [number, fallbackName, regionCode, callerIndex],
  );
};
