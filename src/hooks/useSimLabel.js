import { selectHasDualSim } from '../store/deviceStore';
import { useDeviceStore } from '../store/StoreProvider';
import { formatSimName } from '../utils/text';

/** Returns "SIM 1" or "SIM 2"; null for an unknown slot or a phone with one SIM. */
export const useSimLabel = simSlot =>
  useDeviceStore(selectHasDualSim) && simSlot !== null
    ? formatSimName(simSlot)
    : null;
