import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { DAYS_PER_WEEK } from '../../constants/limits';

/** Returns `{ day, count }` for today and the six local days before, oldest first. */
export const countRejectionsByDay = (events, now) => {
  const today = startOfDay(now);
  const rejectionTimes = events
    .filter(event => event.decision === 'rejected')
    .map(event => Date.parse(event.receivedAt));

  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const day = addDays(today, index + 1 - DAYS_PER_WEEK);
    const start = day.getTime();
    const end = addDays(day, 1).getTime();
    const count = rejectionTimes.filter(
      time => time >= start && time < end,
    ).length;
    return { day, count };
  });
};
