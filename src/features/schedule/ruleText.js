import { MINUTES_PER_DAY } from '../../constants/limits';
import { PROFILES } from '../../screening/profiles';

/** Indexed as `Date.getDay()` is. */
export const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const DAYS_IN_DISPLAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

const DAY_SET_NAMES = {
  '1,2,3,4,5,6,0': 'Every day',
  '1,2,3,4,5': 'Weekdays',
  '6,0': 'Weekends',
};

export const getShortDayName = day => DAY_NAMES[day].slice(0, 3);

export const isAllDay = rule =>
  rule.startMinute === 0 && rule.endMinute === MINUTES_PER_DAY;

export const describeDays = days => {
  const orderedDays = DAYS_IN_DISPLAY_ORDER.filter(day => days.includes(day));
  return (
    DAY_SET_NAMES[orderedDays.join()] ??
    orderedDays.map(getShortDayName).join(', ')
  );
};

export const describeHours = (rule, formatMinuteOfDay) =>
  isAllDay(rule)
    ? 'All day'
    : `${formatMinuteOfDay(rule.startMinute)} – ${formatMinuteOfDay(rule.endMinute)}`;

export const describeOverlap = ({ rule, day }, formatMinuteOfDay) =>
  `This overlaps your ${PROFILES[rule.profile].name} rule (${describeHours(rule, formatMinuteOfDay)}) on ${DAY_NAMES[day]}.`;
