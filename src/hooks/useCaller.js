import { useMemo } from 'react';
import { getCallerIndex, identifyCaller } from '../screening/callerIndex';
import { useDataStore, useDeviceStore } from '../store/StoreProvider';
import {
  formatNumber,
  isServiceCode,
  normalizeNumber,
} from '../utils/phoneNumber';

export const useRegionCode = () => useDeviceStore(state => state.regionCode);

/**
 * Describes the owner of `number`, which may be raw or normalized. `name` is
 * null for an unsaved number; `title` is what a row or a screen shows first;
 * `avatar` holds the Avatar props.
 */
export const useCaller = (number, fallbackName = null) => {
  const regionCode = useRegionCode();
  const callerIndex = useDataStore(getCallerIndex);

  return useMemo(() => {
    const normalized = normalizeNumber(number, regionCode);
    const { contact, label, tag } = identifyCaller(callerIndex, normalized);
    const isWithheld = normalized === '' && !isServiceCode(number);
    const name = contact?.displayName || fallbackName || null;
    const formattedNumber = isWithheld ? '' : formatNumber(number, regionCode);
    const title = name ?? (isWithheld ? 'Private number' : formattedNumber);
    return {
      normalized,
      formattedNumber,
      isWithheld,
      canBeTagged: normalized !== '' && !isServiceCode(number),
      contact,
      name,
      title,
      label,
      tag,
      avatar: {
        name,
        photoUri: contact?.photoUri,
        icon: isWithheld ? 'incognito' : 'account',
      },
    };
  }, [number, fallbackName, regionCode, callerIndex]);
};
