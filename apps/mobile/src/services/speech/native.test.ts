import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const createNativeMethod = (result) => jest.fn((...args) => setTimeout(() => args.at(-1)(result)));
const nativeModule = {
  isSpeechAvailable: createNativeMethod(true),
  startSpeech: createNativeMethod(),
  stopSpeech: createNativeMethod(),
  destroySpeech: createNativeMethod(),
  addListener() {},
  removeListeners() {},
};
NativeModules.Voice = nativeModule;
const { nativeSpeechRecognizer } = jest.requireActual('./native');

let events;
let session;

const emitEvent = (name, body) => DeviceEventEmitter.emit(name, body);

async function startSession(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  session = nativeSpeechRecognizer.startSession('en-GB', {
    onTranscript: (transcript) => events.push(transcript),
    onUtteranceEnd: () => events.push('<pause>'),
    onEnd: (reason) => events.push(`<${reason}>`),
  });
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  events = [];
});

afterEach(async () => {
  session.cancel();
  await jest.runAllTimersAsync();
});

test('listens in the given language', async () => {
  await startSession('ios');

  expect(nativeModule.startSpeech.mock.lastCall[0]).toBe('en-GB');
});

test('Android delivers the final result that follows the end of speech', async () => {
  await startSession('android');

  emitEvent('onSpeechPartialResults', { value: ['weight 71'] });
  emitEvent('onSpeechEnd', {});
  emitEvent('onSpeechResults', { value: ['weight 71.4', 'wait 71.4'] });

  expect(events).toEqual(['weight 71', 'weight 71.4', '<completed>']);
});

test('iOS marks a pause and keeps listening', async () => {
  await startSession('ios');

  emitEvent('onSpeechResults', { value: ['She ate'] });
  emitEvent('onSpeechRecognized', { isFinal: true });
  emitEvent('onSpeechResults', { value: ['Then she slept'] });
  emitEvent('onSpeechRecognized', { isFinal: false });
  emitEvent('onSpeechEnd');

  expect(events).toEqual(['She ate', '<pause>', 'Then she slept', '<completed>']);
});

test('ignores an empty result', async () => {
  await startSession('android');

  emitEvent('onSpeechPartialResults', { value: [''] });

  expect(events).toEqual([]);
});

test.each([
  ['android', { code: '7', message: '7/No match' }, '<completed>'],
  ['android', { code: '2', message: '2/Network error' }, '<offline>'],
  ['android', { code: '3', message: '3/Audio recording error' }, '<interrupted>'],
  ['android', { code: '12', message: '12/Unsupported language' }, '<unavailable>'],
  ['ios', { code: 'recognition_fail', message: '1110/No speech detected' }, '<completed>'],
  ['ios', { code: 'audio', message: 'Session activation failed' }, '<interrupted>'],
  ['ios', { code: 'unavailable' }, '<unavailable>'],
])('%s ends at the error %j as %s', async (platform, error, expectedEvent) => {
  await startSession(platform);

  emitEvent('onSpeechError', { error });

  expect(events).toEqual([expectedEvent]);
});

test('a client error after a stop is no interruption', async () => {
  await startSession('android');
  session.stop();

  emitEvent('onSpeechError', { error: { code: '5', message: '5/Client side error' } });

  expect(events).toEqual(['<completed>']);
});

test('ends as unavailable on a phone without a recognizer', async () => {
  nativeModule.isSpeechAvailable.mockImplementationOnce(createNativeMethod(false));

  await startSession('android');

  expect(events).toEqual(['<unavailable>']);
});

test('ends as unavailable if the recognizer fails to start', async () => {
  nativeModule.startSpeech.mockImplementationOnce(createNativeMethod('Not allowed to bind'));

  await startSession('android');

  expect(events).toEqual(['<unavailable>']);
});

test('a cancelled session delivers no event', async () => {
  await startSession('android');
  session.cancel();

  emitEvent('onSpeechResults', { value: ['She ate'] });

  expect(events).toEqual([]);
});

test('releases the microphone when a session ends', async () => {
  await startSession('android');

  emitEvent('onSpeechResults', { value: ['She ate'] });
  await jest.runAllTimersAsync();

  expect(nativeModule.destroySpeech).toHaveBeenCalledTimes(1);
});

test('a session that starts as the last one ends receives its events', async () => {
  await startSession('android');
  emitEvent('onSpeechResults', { value: ['her weight was'] });

  await startSession('android');
  emitEvent('onSpeechPartialResults', { value: ['71.4 kg'] });

  expect(events).toEqual(['her weight was', '<completed>', '71.4 kg']);
});
