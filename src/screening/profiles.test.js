import { createPhone } from '../../test/createPhone';
import { launchStores } from '../../test/launchStores';
import { describeDecision } from './decisionText';
import {
  describeRingingProfiles,
  hasNoAllowedCallers,
  PROFILE_IDS,
  PROFILES,
} from './profiles';

const CALLER = '+16465550119';
const CALLER_TAGS = ['whitelist', 'blacklist', 'untagged'];

/** Resolves to the screening event of a call from a number with `tag`. */
const recordScreeningEvent = async (profileId, tag) => {
  const { simulator, getData } = await launchStores(await createPhone());
  await getData().chooseProfile(profileId);
  await getData().setTag({ normalized: CALLER }, tag);
  simulator.disconnectApp();
  await simulator.receiveCall({ number: CALLER });
  return simulator.getJournal()[0];
};

const mentionsTag = (text, tag) =>
  new RegExp(`everyone|${tag}`, 'i').test(text);

describe.each(
  PROFILE_IDS.flatMap(profileId => CALLER_TAGS.map(tag => [profileId, tag])),
)('the decision of %s for the tag %s', (profileId, tag) => {
  const { name, summary } = PROFILES[profileId];
  let event;

  beforeAll(async () => {
    event = await recordScreeningEvent(profileId, tag);
  });

  test('agrees with the summary of the profile', () => {
    expect(mentionsTag(summary, tag)).toBe(event.decision === 'allowed');
  });

  test('agrees with the "Rings in" text of the tag', () => {
    expect(describeRingingProfiles(tag).includes(name)).toBe(
      event.decision === 'allowed',
    );
  });

  test('agrees with its explanation', () => {
    const verb = event.decision === 'allowed' ? 'allows' : 'rejects';
    expect(describeDecision(event)).toMatch(
      new RegExp(`^${name} ${verb} (everyone|${tag})`),
    );
  });
});

test.each([
  ['whitelist', 'Rings in Available, Meeting and Focus'],
  ['blacklist', 'Rings in Available, Meeting and Blacklist Only'],
  ['untagged', 'Rings only in Available'],
])('describes the tag %s as %j', (tag, expected) => {
  expect(describeRingingProfiles(tag)).toBe(expected);
});

test.each([
  ['available', 0, 0, false],
  ['blockAll', 0, 0, false],
  ['meeting', 0, 0, true],
  ['meeting', 0, 1, false],
  ['focus', 0, 1, true],
  ['focus', 1, 0, false],
  ['blacklistOnly', 1, 0, true],
])(
  'for %s with %d whitelisted and %d blacklisted, hasNoAllowedCallers is %s',
  (profileId, whitelist, blacklist, expected) => {
    const tagCounts = { whitelist, blacklist, untagged: 0 };
    expect(hasNoAllowedCallers(profileId, tagCounts)).toBe(expected);
  },
);
