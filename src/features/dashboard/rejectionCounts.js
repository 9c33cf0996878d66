import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

const DAY_COUNT = 7;

/** Returns `{ day, count }` for today and the six local days before, oldest first. */
export const countRejectionsByDay = (events, now) => {
  const today = startOfDay(now);
  const rejectionTimes = events
    .filter(event => event.decision === 'rejected')
    .map(event => Date.parse(event.receivedAt));

  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const day = addDays(today, index + 1 - DAY_COUNT);
    const start = day.getTime();
    const end = addDays(day, 1).getTime();
    const count = rejectionTimes.filter(
      time => time >= start && time < end,
    ).length;
    return { day, count };
  });
};
