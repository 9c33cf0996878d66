import { useDeviceStore } from '../store/StoreProvider';
import { createTimeFormat } from '../utils/dateFormat';

const TWELVE_HOUR_FORMAT = createTimeFormat('h:mm a');
const TWENTY_FOUR_HOUR_FORMAT = createTimeFormat('HH:mm');

/** Returns the time formatters for the phone's 12- or 24-hour setting. */
export const useTimeFormat = () =>
  useDeviceStore(state => state.is24HourFormat)
    ? TWENTY_FOUR_HOUR_FORMAT
    : TWELVE_HOUR_FORMAT;
