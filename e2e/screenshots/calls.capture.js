const { test } = require('./fixtures');

const MAYA = { number: '+14155550132', simSlot: 0 };
const DANIEL = { number: '+16292550148', simSlot: 0 };
const UNKNOWN = { number: '+16465550119', simSlot: 1 };

test('two calls and a conference', async ({ app, capture }) => {
  await app.open();
  await app.simulate('receiveCall', MAYA);
  await capture('call-incoming');
  await app.press('Answer');
  await app.simulate('advanceClock', 130);
  await app.press('Mute', 'switch');
  await capture('call-active');
  await app.press('Keypad');
  await app.typeOnKeypad('112#');
  await capture('call-keypad');
  await app.press('Hide keypad');
  await app.simulate('receiveCall', DANIEL);
  await capture('call-waiting');
  await app.press('Answer');
  await capture('call-two-calls');
  await app.press('Merge');
  await capture('call-conference');
  await app.simulate('setAudioDevices', {
    hasHeadset: true,
    hasBluetooth: true,
  });
  await app.press(/^Audio/);
  await capture('call-audio-sheet');
  await app.press('Cancel');
  await app.press('Hide call screen');
  await capture('call-return-bar');
});

test('an outgoing call', async ({ app, page, capture }) => {
  await app.open();
  await app.simulate('setAutoAnswer', false);
  await app.openTab('Keypad');
  await page.getByLabel('Phone number').fill('+12025550143;12#');
  await app.press('Call');
  await app.press(/^SIM 2/);
  await capture('call-dialing');
  await app.simulate('answerRemotely');
  await capture('call-wait-prompt');
  await app.press('Send');
  await app.press('Hold', 'switch');
  await capture('call-held');
  const [call] = await app.simulate('getCalls');
  await app.simulate('dropCall', call.id);
  await capture('call-failed');
});

test('unknown callers', async ({ app, capture }) => {
  await app.open();
  await app.simulate('receiveCall', { number: null });
  await capture('call-private');
  await app.press('Decline');
  await app.choose('Focus');
  await app.openSettings();
  await app.press(/^Emergency bypass/, 'switch');
  await app.simulate('receiveCall', UNKNOWN);
  await app.simulate('lockPhone');
  await app.simulate('receiveCall', UNKNOWN);
  await capture('call-bypassed');
});
