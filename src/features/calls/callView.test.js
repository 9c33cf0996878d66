import {
  deriveCallView,
  describeAnswerEffect,
  describeCallState,
} from './callView';

/** `description` is "id:state" or "id:state:parentId". */
const createCall = description => {
  const [id, state, parentId = null] = description.split(':');
  return { id, state, parentId };
};

const joinIds = calls => calls.map(({ id }) => id).join('');

test('no calls derive to no primary call', () => {
  expect(deriveCallView([])).toEqual({
    primaryCall: null,
    otherCalls: [],
    participants: [],
  });
});

test.each([
  ['a:active', 'a', '', ''],
  ['a:holding b:active', 'b', 'a', ''],
  ['a:holding b:dialing', 'b', 'a', ''],
  ['a:active b:selectingSim', 'b', 'a', ''],
  ['a:dialing b:ringing', 'b', 'a', ''],
  ['a:holding b:active c:ringing', 'c', 'ba', ''],
  ['a:ringing b:ringing', 'a', 'b', ''],
  ['a:holding b:disconnected', 'a', '', ''],
  ['a:disconnected b:disconnected', 'b', '', ''],
  ['a:active:c b:active:c c:active', 'c', '', 'ab'],
  ['a:active:c b:disconnected:c c:active', 'c', '', 'a'],
  ['a:active:c b:active:c c:active d:ringing', 'd', 'c', ''],
  ['a:active:c c:disconnected', 'a', '', ''],
  ['a:active:c', 'a', '', ''],
  ['c:disconnected a:disconnected:c', 'c', '', ''],
])(
  '%s shows %j, beside %j, with participants %j',
  (descriptions, primaryId, otherIds, participantIds) => {
    const view = deriveCallView(descriptions.split(' ').map(createCall));

    expect([
      view.primaryCall.id,
      joinIds(view.otherCalls),
      joinIds(view.participants),
    ]).toEqual([primaryId, otherIds, participantIds]);
  },
);

test.each([
  ['dialing', null, 'Dialing'],
  ['holding', null, 'On hold'],
  ['disconnected', null, 'Call ended'],
  ['disconnected', { code: 'local' }, 'Call ended'],
  ['disconnected', { code: 'other' }, 'Call ended'],
  ['disconnected', { code: 'remote' }, 'Call ended · They hung up'],
  ['disconnected', { code: 'busy' }, 'Call ended · Line busy'],
  ['disconnected', { code: 'error' }, 'Call ended · Failed'],
])('%s with the cause %j reads %j', (state, disconnectCause, expected) => {
  expect(describeCallState({ state, disconnectCause })).toBe(expected);
});

test.each([
  [[], null],
  [[{ state: 'holding' }], null],
  [
    [{ state: 'active', canHold: true }],
    'Answering puts your current call on hold.',
  ],
  [[{ state: 'active', canHold: false }], 'Answering ends your current call.'],
  [[{ state: 'dialing', canHold: false }], 'Answering ends your current call.'],
  [
    [{ state: 'active', canHold: true }, { state: 'holding' }],
    'Answering ends one of your calls.',
  ],
])('answering beside %j is described as %j', (otherCalls, expected) => {
  expect(describeAnswerEffect(otherCalls)).toBe(expected);
});
