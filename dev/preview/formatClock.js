import { format } from 'date-fns/format';

/** The simulated time, in the phone's 12-hour or 24-hour format. */
export const formatClockTime = simulator =>
  format(
    simulator.getTime(),
    simulator.getDeviceState().is24HourFormat ? 'HH:mm' : 'h:mm a',
  );

export const formatClockDate = simulator =>
  format(simulator.getTime(), 'EEEE, MMMM d');
