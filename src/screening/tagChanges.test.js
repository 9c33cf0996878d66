import { mapValues } from 'es-toolkit/object';
import { createTagData } from '../../test/contactFactories';
import { applyTagPatch, createTagPatch, invertTagPatch } from './tagChanges';

const TAGGED_NUMBER = '+16465550119';
const NEW_NUMBER = '+13325550100';
const DATA = createTagData(
  [
    ['Ada', ['+14155550132'], 'whitelist'],
    ['Bob', ['+12125550177']],
  ],
  { [TAGGED_NUMBER]: 'blacklist' },
);

const applyPatch = (data, patch) => ({
  ...data,
  ...applyTagPatch(data, patch),
});

describe.each([
  {
    title: 'tagging a contact',
    targets: [{ contactId: 'Bob' }],
    tag: 'blacklist',
    changes: { Bob: 'blacklist' },
  },
  {
    title: 'untagging a contact',
    targets: [{ contactId: 'Ada' }],
    tag: 'untagged',
    changes: { Ada: undefined },
  },
  {
    title: 'tagging the number of a contact',
    targets: [{ normalized: '+12125550177' }],
    tag: 'whitelist',
    changes: { Bob: 'whitelist' },
  },
  {
    title: 'tagging an unsaved number',
    targets: [{ normalized: NEW_NUMBER }],
    tag: 'whitelist',
    changes: { [NEW_NUMBER]: 'whitelist' },
  },
  {
    title: 'untagging a number that matches by suffix',
    targets: [{ normalized: '6465550119' }],
    tag: 'untagged',
    changes: { [TAGGED_NUMBER]: undefined },
  },
  {
    title: 'tagging contacts and numbers together',
    targets: [{ contactId: 'Ada' }, { normalized: NEW_NUMBER }],
    tag: 'blacklist',
    changes: { Ada: 'blacklist', [NEW_NUMBER]: 'blacklist' },
  },
  {
    title: 'tagging a deleted contact or a withheld caller',
    targets: [{ contactId: 'Cora' }, { normalized: '' }],
    tag: 'whitelist',
    changes: {},
  },
])('$title', ({ targets, tag, changes }) => {
  const patch = createTagPatch(DATA, targets, tag, 1000);

  test('changes only the expected tags', () => {
    const { contactTags, numberTags } = applyPatch(DATA, patch);
    expect(
      mapValues({ ...contactTags, ...numberTags }, value => value.tag),
    ).toEqual({ Ada: 'whitelist', [TAGGED_NUMBER]: 'blacklist', ...changes });
  });

  test('is undone by the inverted patch', () => {
    const undoPatch = invertTagPatch(DATA, patch);
    expect(applyPatch(applyPatch(DATA, patch), undoPatch)).toStrictEqual(DATA);
  });
});
