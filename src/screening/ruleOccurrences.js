/**
 * @typedef {object} ScheduleRule
 * @property {ProfileId} profile
 * @property {number[]} days Start days, 0 (Sunday) to 6.
 * @property {number} startMinute Minutes after local midnight.
 * @property {number} endMinute Below `startMinute` for an overnight rule.
 */

const NOON_MINUTE = 12 * 60;

// A daylight-saving gap at midnight can move an overnight end two days past its start.
const FIRST_DAY_OFFSET = -2;

export const getEnabledRules = schedule =>
  schedule.filter(rule => rule.isEnabled);

export const isOvernight = rule => rule.endMinute < rule.startMinute;

/** Returns the local time `minuteOfDay`, `dayOffset` days after the day of `now`. */
const getLocalTime = (now, dayOffset, minuteOfDay) => {
  const today = new Date(now);
  return new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() + dayOffset,
    0,
    minuteOfDay,
  );
};

export const getMinuteOfDay = time => {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
};

/** Returns the first instant after `now` at which the local time is `minuteOfDay`. */
export const getNextLocalTime = (now, minuteOfDay) => {
  const today = getLocalTime(now, 0, minuteOfDay).getTime();
  return today > now ? today : getLocalTime(now, 1, minuteOfDay).getTime();
};

/** Lists the occurrences from those that may still run at `now` to those that start on `lastDayOffset`. */
export const listOccurrences = (rules, now, lastDayOffset) => {
  const occurrences = [];
  for (let offset = FIRST_DAY_OFFSET; offset <= lastDayOffset; offset += 1) {
    const weekday = getLocalTime(now, offset, NOON_MINUTE).getDay();
    for (const rule of rules.filter(({ days }) => days.includes(weekday))) {
      const endOffset = isOvernight(rule) ? offset + 1 : offset;
      occurrences.push({
        rule,
        startsAt: getLocalTime(now, offset, rule.startMinute).getTime(),
        endsAt: getLocalTime(now, endOffset, rule.endMinute).getTime(),
      });
    }
  }
  return occurrences;
};

export const isWithin = ({ startsAt, endsAt }, time) =>
  startsAt <= time && time < endsAt;

// Occurrences overlap only when daylight saving moves a boundary.
export const findCurrentOccurrence = (rules, now) =>
  listOccurrences(rules, now, 0)
    .filter(occurrence => isWithin(occurrence, now))
    .sort((first, second) => second.startsAt - first.startsAt)[0] ?? null;
