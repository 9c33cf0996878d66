import { PROFILES } from './profiles';

const CALLER_NAMES = {
  whitelist: 'whitelisted callers',
  blacklist: 'blacklisted callers',
  untagged: 'untagged callers',
};

const EXEMPTION_REASONS = {
  emergencyNumber: 'Emergency numbers always ring',
  emergencyPeriod: 'Rang after your emergency call',
};

const KIND_LABELS = {
  incoming: 'Incoming',
  outgoing: 'Outgoing',
  missed: 'Missed',
  declined: 'Declined',
  blocked: 'Blocked',
  rang: 'Rang',
};

/** @param {HistoryRow} row */
export const describeCallKind = ({ kind, event }) =>
  kind === 'rejected'
    ? `Rejected by ${PROFILES[event.profile].name}`
    : KIND_LABELS[kind];

/** Says why a screening event had its decision. */
export const describeDecision = ({
  decision,
  exemption,
  profile,
  callerTag,
}) => {
  const { name, allowedTags } = PROFILES[profile];
  if (exemption) {
    return EXEMPTION_REASONS[exemption];
  }
  if (decision === 'bypassed') {
    return `Bypassed ${name}: called again within 3 minutes`;
  }
  if (decision === 'rejected') {
    return `${name} rejects ${allowedTags.length === 0 ? 'everyone' : CALLER_NAMES[callerTag]}`;
  }
  return `${name} allows ${allowedTags.includes('untagged') ? 'everyone' : CALLER_NAMES[callerTag]}`;
};
