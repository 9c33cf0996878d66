import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { DAYS_PER_WEEK } from '../constants/limits';

const RELATIVE_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns "Today", "Yesterday", "Tomorrow", a weekday within a week, or a date. */
export const formatDay = (time, now) => {
  const dayOffset = differenceInCalendarDays(time, now);
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) {
    return RELATIVE_DAYS[dayOffset] ?? format(time, 'EEEE');
  }
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
};

export const createTimeFormat = timePattern => {
  const formatTime = time => format(time, timePattern);

  return {
    formatTime,

    // The reference day has no daylight-saving change, so every minute exists.
    formatMinuteOfDay: minute => formatTime(new Date(2001, 0, 1, 0, minute)),

    /** Returns, for example, "Today, 9:18 AM". */
    formatDayAndTime: (time, now) =>
      `${formatDay(time, now)}, ${formatTime(time)}`,

    /** For use inside a sentence: "9:18 AM" today, else "tomorrow, 9:18 AM". */
    formatInlineTime: (time, now) => {
      const day = formatDay(time, now);
      if (day === 'Today') {
        return formatTime(time);
      }
      const isRelative = Object.values(RELATIVE_DAYS).includes(day);
      return `${isRelative ? day.toLowerCase() : day}, ${formatTime(time)}`;
    },
  };
};

const splitSeconds = totalSeconds => ({
  hours: Math.floor(totalSeconds / 3600),
  minutes: Math.floor(totalSeconds / 60) % 60,
  seconds: totalSeconds % 60,
});

/** Returns "48 s", "4 min 12 s" or "1 h 5 min". */
export const formatDuration = totalSeconds => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  if (hours > 0) {
    return `${hours} h ${minutes} min`;
  }
  return minutes > 0 ? `${minutes} min ${seconds} s` : `${seconds} s`;
};

/** Returns "04:12" or "1:04:12". */
export const formatElapsedTime = totalSeconds => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const minutesAndSeconds = [minutes, seconds]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
};
