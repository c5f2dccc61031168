import { FakeNativeModule } from './FakeNativeModule';

const MODULE_SOURCE = '../../modules/audio-device/src';

const ROUTE_REPORT = {
  outputKind: 'speaker',
  outputDeviceId: '',
  outputName: 'Speaker',
  inputDeviceId: 'built-in',
  sampleRate: 44_100,
  ioBufferDurationMs: 5,
  outputLatencyMs: 10,
  inputLatencyMs: 2,
};

export const waitForPendingCalls = () => new Promise((resolve) => setImmediate(resolve));

/**
 * The phone adapter on mocks of the native module and of react-native-audio-api. `calls` lists
 * their asynchronous calls as they complete.
 */
export async function createPhoneDeviceRig() {
  const calls = [];
  const mockCall = (name, result) =>
    jest.fn(async () => {
      await Promise.resolve();
      calls.push(name);
      return result;
    });

  const routeReport = { ...ROUTE_REPORT };
  const session = Object.assign(new FakeNativeModule(), {
    activateSession: mockCall('activateSession'),
    deactivateSession: mockCall('deactivateSession'),
    startInterAppInput: mockCall('startInterAppInput', 0),
    stopInterAppInput: mockCall('stopInterAppInput'),
    getRouteReport: () => ({ ...routeReport }),
    setBackgroundAudio: jest.fn(),
    getInterAppStatus: async () => ({ state: 'available' }),
    listInterAppSources: async () => [{ id: 'synth', name: 'Synth', kind: 'app' }],
  });
  const context = { resume: mockCall('resumeContext'), close: mockCall('closeContext') };
  const recorder = {
    start: mockCall('startRecorder', { status: 'success' }),
    stop: mockCall('stopRecorder', { status: 'success' }),
    onAudioReady: (options, onBuffer) => Object.assign(recorder, { options, onBuffer }),
    clearOnAudioReady: () => (recorder.onBuffer = null),
    onError: (reportError) => (recorder.reportError = reportError),
    clearOnError: () => (recorder.reportError = null),
  };

  jest.resetModules();
  jest.doMock(`${MODULE_SOURCE}/nativeModules`, () => ({ sessionModule: session }));
  jest.doMock(`${MODULE_SOURCE}/output/createGraphOutput`, () => ({
    createGraphOutput: (_context, options) => ({ ...options, dispose: jest.fn() }),
  }));
  jest.doMock('react-native-audio-api', () => ({
    AudioManager: { disableSessionManagement: jest.fn() },
    AudioContext: jest.fn(() => context),
    AudioRecorder: jest.fn(() => recorder),
  }));
  const { PhoneAudioDevice } = jest.requireActual(`${MODULE_SOURCE}/PhoneAudioDevice`);
  const device = new PhoneAudioDevice();
  await waitForPendingCalls();

  const events = [];
  device.subscribe((event) => events.push(event));

  /** Opens the output and optionally an input, then clears `calls` and `events`. */
  async function open(sourceId) {
    const output = await device.openOutput();
    if (sourceId) await device.openInput(sourceId);
    calls.length = 0;
    events.length = 0;
    return output;
  }

  return { device, session, context, recorder, routeReport, calls, events, open };
}
