import { orderBy } from 'es-toolkit/array';
import { MAX_SCREENING_EVENTS } from '../../constants/limits';

const IMPORT_FAILURE_MESSAGE = 'Couldn’t update your screened calls.';

/** Returns the merged list, or null if `journalEvents` holds nothing new. */
const mergeEvents = (storedEvents, journalEvents) => {
  const storedIds = new Set(storedEvents.map(event => event.id));
  const newEvents = journalEvents.filter(event => !storedIds.has(event.id));
  if (newEvents.length === 0) {
    return null;
  }
  // The journal is oldest first, and events with equal times keep this order.
  const events = [...newEvents.reverse(), ...storedEvents];
  return orderBy(events, ['receivedAt'], ['desc']).slice(
    0,
    MAX_SCREENING_EVENTS,
  );
};

export const createEventActions = ({
  services: { telecom, clock },
  showToast,
  commit,
}) => ({
  /** Moves the native journal's events to storage. Repeating it adds nothing twice. */
  importScreeningEvents: async () => {
    let journalEvents = [];
    // The journal is read inside the commit, so that an import cannot restore
    // events that a deletion ahead of it in the queue has cleared.
    const isSaved = await commit(async state => {
      if (state.unreadableNames.includes('screeningEvents')) {
        return null;
      }
      journalEvents = await telecom.readScreeningEvents();
      const screeningEvents = mergeEvents(state.screeningEvents, journalEvents);
      return screeningEvents && { screeningEvents };
    }, IMPORT_FAILURE_MESSAGE);

    if (isSaved && journalEvents.length > 0) {
      await telecom
        .acknowledgeScreeningEvents(journalEvents.map(event => event.id))
        .catch(() => showToast(IMPORT_FAILURE_MESSAGE));
    }
  },

  markRecentsSeen: () => commit(() => ({ recentsSeenAt: clock.now() })),
});
