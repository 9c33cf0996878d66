import { array, boolean, number, object, string } from 'yup';
import { PROFILE_IDS } from '../../screening/profiles';
import { describeOverlap } from './ruleText';
import { findOverlap } from './weekRanges';

/** Validates a rule against the other rules of `schedule`. */
export const createRuleSchema = (schedule, formatMinuteOfDay) =>
  object({
    id: string().required(),
    isEnabled: boolean().required(),
    profile: string().required().oneOf(PROFILE_IDS),
    days: array(number()).min(1, 'Choose at least one day.'),
    startMinute: number().required(),
    endMinute: number()
      .required()
      .test(
        'isNotEmpty',
        'The start and end are the same. Change one, or choose All day.',
        (endMinute, { parent }) => endMinute !== parent.startMinute,
      )
      .test('hasNoOverlap', (_, { parent: rule, createError }) => {
        const overlap = rule.isEnabled && findOverlap(rule, schedule);
        return (
          !overlap ||
          createError({ message: describeOverlap(overlap, formatMinuteOfDay) })
        );
      }),
  });
