import { describeCallKind, describeDecision } from './decisionText';

test.each([
  ['allowed', 'available', 'whitelist', 'Available allows everyone'],
  ['allowed', 'meeting', 'blacklist', 'Meeting allows blacklisted callers'],
  ['rejected', 'focus', 'untagged', 'Focus rejects untagged callers'],
  ['rejected', 'blockAll', 'whitelist', 'Block All rejects everyone'],
  [
    'bypassed',
    'focus',
    'untagged',
    'Bypassed Focus: called again within 3 minutes',
  ],
])('explains %s in %s for %s', (decision, profile, callerTag, expected) => {
  expect(
    describeDecision({ decision, profile, callerTag, exemption: null }),
  ).toBe(expected);
});

test.each([
  ['emergencyNumber', 'Emergency numbers always ring'],
  ['emergencyPeriod', 'Rang after your emergency call'],
])('the exemption %s replaces the reason of the profile', (exemption, text) => {
  const event = { decision: 'allowed', profile: 'blockAll', exemption };
  expect(describeDecision({ ...event, callerTag: 'untagged' })).toBe(text);
});

test.each([
  ['rejected', 'Rejected by Focus'],
  ['declined', 'Declined'],
  ['blocked', 'Blocked'],
  ['incoming', 'Incoming'],
  ['outgoing', 'Outgoing'],
  ['missed', 'Missed'],
  ['rang', 'Rang'],
])('describes the kind %s as %j', (kind, expected) => {
  const row = { kind, event: { profile: 'focus' } };
  expect(describeCallKind(row)).toBe(expected);
});
