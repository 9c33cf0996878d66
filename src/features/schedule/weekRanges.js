import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../../constants/limits';
import { isOvernight } from '../../screening/ruleOccurrences';

/** Splits a rule into `{ day, startMinute, endMinute }` ranges that each lie within one day. */
export const getDayRanges = rule =>
  rule.days
    .flatMap(day =>
      isOvernight(rule)
        ? [
            { day, startMinute: rule.startMinute, endMinute: MINUTES_PER_DAY },
            {
              day: (day + 1) % DAYS_PER_WEEK,
              startMinute: 0,
              endMinute: rule.endMinute,
            },
          ]
        : [{ day, startMinute: rule.startMinute, endMinute: rule.endMinute }],
    )
    .filter(range => range.startMinute < range.endMinute);

const doRangesOverlap = (first, second) =>
  first.day === second.day &&
  first.startMinute < second.endMinute &&
  second.startMinute < first.endMinute;

/** Returns the first enabled rule of `schedule` that shares a minute with `rule`, as `{ rule, day }`. */
export const findOverlap = (rule, schedule) => {
  const ranges = getDayRanges(rule);
  for (const other of schedule) {
    const range = getDayRanges(other).find(otherRange =>
      ranges.some(ownRange => doRangesOverlap(ownRange, otherRange)),
    );
    if (range && other.isEnabled && other.id !== rule.id) {
      return { rule: other, day: range.day };
    }
  }
  return null;
};
