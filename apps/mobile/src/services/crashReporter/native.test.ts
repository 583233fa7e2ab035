const CIRCLE_ID = '0b0f6f0e-5d0c-4b53-9d5e-3f1c2a7e8b90';
let nativeClient;
let handleUncaughtError;

/** Runs Bugsnag's real JavaScript client on a fake native module. */
function startCrashReporter() {
  jest.resetModules();
  const { NativeModules, TurboModuleRegistry } = jest.requireActual('react-native');
  NativeModules.BugsnagReactNativeEmitter = { addListener() {}, removeListeners() {} };
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(nativeClient);
  return jest.requireActual('./native').startNativeCrashReporter();
}

const getReport = () => nativeClient.dispatch.mock.lastCall[0];

beforeEach(() => {
  global.RN$Bridgeless = true;
  global.ErrorUtils = {
    getGlobalHandler: () => () => {},
    setGlobalHandler: (handler) => (handleUncaughtError = handler),
  };
  nativeClient = {
    configure: () => ({
      apiKey: '0'.repeat(32),
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      enabledErrorTypes: { unhandledRejections: false },
      context: 'Ruth',
      user: { id: 'installation-id' },
    }),
    getPayloadInfo: () => ({
      breadcrumbs: [{ message: 'GET', metadata: { url: 'https://api.example.com/?q=Ruth' } }],
      device: { id: 'installation-id', model: 'Pixel 8' },
      deviceMetadata: { name: 'Ruth’s phone' },
    }),
    dispatch: jest.fn(),
    addMetadata() {},
    clearMetadata() {},
  };
});

test('a report has the circle id as its only metadata', () => {
  const crashReporter = startCrashReporter();
  crashReporter.setCircleId(CIRCLE_ID);

  crashReporter.reportError(new Error());

  expect(getReport().metadata).toEqual({ circle: { id: CIRCLE_ID } });
});

test('a report has no circle id after the circle is closed', () => {
  const crashReporter = startCrashReporter();
  crashReporter.setCircleId(CIRCLE_ID);
  crashReporter.setCircleId(null);

  crashReporter.reportError(new Error());

  expect(getReport().metadata).toEqual({});
});

test.each(['index.android.bundle', '/Kithnote.app/main.jsbundle'])(
  'a report keeps the error class and the frames in %s',
  (file) => {
    const error = new TypeError('Ruth');
    error.stack = `TypeError: Ruth\n    at saveDraft (address at ${file}:1:4096)`;

    startCrashReporter().reportError(error);

    expect(getReport().errors).toMatchObject([
      { errorClass: 'TypeError', stacktrace: [{ method: 'saveDraft', file, columnNumber: 4096 }] },
    ]);
  }
);

test.each([
  ['its message', new Error('Ruth fell')],
  ['a message line that resembles a frame', new Error('Invalid text:\nat 10:30 Ruth fell')],
  ['its cause', new Error('Save failed', { cause: new Error('Ruth fell') })],
  ['a cause that is no error', new Error('Save failed', { cause: { text: 'Ruth fell' } })],
  ['its request body', Object.assign(new Error(), { config: { data: '{"text":"Ruth fell"}' } })],
  ['a thrown string', 'Ruth fell'],
  ['a thrown object', { text: 'Ruth fell' }],
  ['the name of a thrown object', { name: 'Ruth', message: 'fell' }],
])('the report of an uncaught error omits text in %s', (_, thrownValue) => {
  startCrashReporter();

  handleUncaughtError(thrownValue, true);

  expect(JSON.stringify(getReport())).not.toMatch(/Ruth|fell/);
});

test('a report omits the URLs and installation id that the native client supplies', () => {
  startCrashReporter().reportError(new Error());

  expect(JSON.stringify(getReport())).not.toMatch(/https:|installation-id/);
});

test('a build without a key starts and drops reports', () => {
  nativeClient.configure = () => {
    throw new Error('The native client is not running.');
  };

  startCrashReporter().reportError(new Error());

  expect(nativeClient.dispatch).not.toHaveBeenCalled();
});
