import { isSameNumber, normalizeNumber } from '../utils/phoneNumber';

/**
 * One call, from its call-log entry, its screening event or both.
 * @typedef {object} HistoryRow
 * @property {string} key
 * @property {'incoming' | 'outgoing' | 'missed' | 'declined' | 'blocked' | 'rejected' | 'rang'} kind
 *   'rejected' is by a profile and 'blocked' by the system or another app. 'rang' is
 *   an allowed call without a log entry, whose outcome is unknown.
 * @property {string} number '' when withheld.
 * @property {string | null} name The name that the log recorded.
 * @property {number} time Epoch milliseconds.
 * @property {number} durationSec
 * @property {number | null} simSlot
 * @property {object | null} event
 */

// Vendors log a slightly different time than the screening service sees.
const JOIN_TOLERANCE_MS = 2000;

const getKind = (entry, event) => {
  if (event?.decision === 'rejected') {
    return 'rejected';
  }
  if (entry === null) {
    return 'rang';
  }
  if (entry.type === 'rejected') {
    return entry.isBlocked ? 'blocked' : 'declined';
  }
  return entry.type;
};

const createRow = (entry, event, time) => ({
  // The event comes first, so a row keeps its key when the entry arrives.
  key: event ? `event-${event.id}` : `entry-${entry.id}`,
  kind: getKind(entry, event),
  number: entry?.number ?? event.normalized,
  name: entry?.name ?? null,
  time,
  durationSec: entry?.durationSec ?? 0,
  simSlot: entry?.simSlot ?? event?.simSlot ?? null,
  event,
});

/** Lists the events from the newest back to `oldestTime`, with their times. */
const listCandidates = (events, oldestTime) => {
  const candidates = [];
  for (const event of events) {
    const time = Date.parse(event.receivedAt);
    if (time < oldestTime) {
      break;
    }
    candidates.push({ event, time, isJoined: false });
  }
  return candidates;
};

const isSameCaller = (first, second) =>
  first === second || isSameNumber(first, second);

const findNearestCandidate = (candidates, entry, time, regionCode) => {
  if (entry.type === 'outgoing' || candidates.length === 0) {
    return undefined;
  }
  // Most logged numbers match as they are, which saves parsing them.
  const hasSameCaller = ({ normalized }) =>
    isSameCaller(normalized, entry.number) ||
    isSameCaller(normalized, normalizeNumber(entry.number, regionCode));
  const getDistance = candidate => Math.abs(candidate.time - time);
  return candidates
    .filter(({ event, isJoined }) => !isJoined && hasSameCaller(event))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
};

/**
 * Joins call-log `entries` and screening `events`, both newest first, one to one
 * by number and time. While the log `hasMoreEntries`, older events wait for their page.
 * @returns {HistoryRow[]} Newest first.
 */
export const buildCallHistory = ({
  entries,
  events,
  hasMoreEntries,
  regionCode,
}) => {
  const oldestTime = hasMoreEntries
    ? Date.parse(entries.at(-1).date)
    : -Infinity;
  const candidates = listCandidates(events, oldestTime - JOIN_TOLERANCE_MS);
  // Both lists descend in time, so the candidates near an entry are a sliding window.
  let windowStart = 0;
  let windowEnd = 0;

  const entryRows = entries.map(entry => {
    const time = Date.parse(entry.date);
    while (candidates[windowStart]?.time > time + JOIN_TOLERANCE_MS) {
      windowStart += 1;
    }
    while (candidates[windowEnd]?.time >= time - JOIN_TOLERANCE_MS) {
      windowEnd += 1;
    }
    const nearby = candidates.slice(windowStart, windowEnd);
    const candidate = findNearestCandidate(nearby, entry, time, regionCode);
    if (candidate) {
      candidate.isJoined = true;
    }
    return createRow(entry, candidate?.event ?? null, time);
  });

  const eventRows = candidates
    .filter(({ time, isJoined }) => !isJoined && time >= oldestTime)
    .map(({ event, time }) => createRow(null, event, time));

  return entryRows
    .concat(eventRows)
    .sort((first, second) => second.time - first.time);
};
