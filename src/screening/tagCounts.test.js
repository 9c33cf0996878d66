import { createTagData } from '../../test/contactFactories';
import { getTagCounts } from './tagCounts';

test('tag counts include numbers, and the other counts do not', () => {
  const data = createTagData(
    [
      ['Ada', ['+14155550132'], 'whitelist'],
      ['Bob', ['+12125550177']],
    ],
    { '+16465550119': 'blacklist' },
  );

  expect(getTagCounts(data)).toEqual({
    whitelist: 1,
    blacklist: 1,
    untagged: 1,
    total: 2,
  });
});
