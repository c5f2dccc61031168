import { deleteSelection, reverseSelection, selectAllClips } from '@/store/editor/clipThunks';
import { setLoopRegion, setTempo, toggleLoop } from '@/store/editor/songControlThunks';
import { toggleArm, toggleMute, toggleSolo } from '@/store/editor/trackThunks';
import { redoEdit } from '@/store/history/historyThunks';
import { selectSongById } from '@/store/library/librarySelectors';
import { updateSettings } from '@/store/settings/settingsSlice';
import { calibrateLatency } from '@/store/transport/calibrationThunks';
import { enterEditor, leaveEditor } from '@/store/transport/editorSession';
import {
  moveLoopSection,
  seekToBeat,
  togglePlayback,
  togglePreview,
} from '@/store/transport/playbackThunks';
import { captureLastCycle, requestUndo, tapRecord } from '@/store/transport/recordingThunks';

import { createRandom } from '../../dev/fake/createRandom';
import { BLUETOOTH_ROUTE, SPEAKER_ROUTE, WIRED_ROUTE } from '../../dev/fake/fakeRoutes';
import { createEditorRig, createStoreRig } from '../support/createStoreRig';
import { getNoticeMessages } from '../support/musician';
import { flushPersistence } from '../support/persistenceRig';

const ACTION_COUNT = 1000;

function createActions(rig, getRandom) {
  const { dispatch, device, system } = rig;
  const { id: songId, tracks } = rig.getSong();
  const pick = (values) => values[Math.floor(getRandom() * values.length)];
  const pickBoolean = () => getRandom() < 0.3;
  const record = () => dispatch(tapRecord(100 * getRandom()));
  const enter = () => dispatch(enterEditor(songId));
  const resume = () => {
    device.endInterruption();
    system.setForeground(true);
    return enter();
  };
  const wait = () => device.advance(700 * getRandom());
  const frequentActions = [record, record, wait, wait, resume];
  return [
    ...frequentActions,
    ...frequentActions,
    ...frequentActions,
    () => dispatch(togglePlayback()),
    () => dispatch(togglePreview(songId)),
    () => dispatch(requestUndo()),
    () => dispatch(redoEdit()),
    () => dispatch(captureLastCycle()),
    () => dispatch(seekToBeat(12 * getRandom())),
    () => dispatch(setTempo(40 + 200 * getRandom())),
    () => dispatch(toggleLoop()),
    () => dispatch(setLoopRegion(4 * getRandom(), 8 * getRandom())),
    () => dispatch(moveLoopSection(pick([1, -1]))),
    () => dispatch(pick([toggleArm, toggleMute, toggleSolo])(pick(tracks).id)),
    () =>
      [selectAllClips(), pick([deleteSelection, deleteSelection, reverseSelection])()].forEach(
        dispatch,
      ),
    () =>
      dispatch(
        updateSettings({
          recordMode: pick(['loop', 'loop', 'linear']),
          snapEnabled: !pickBoolean(),
          metronomeEnabled: pickBoolean(),
          countInEnabled: pickBoolean(),
          startOnSound: pickBoolean(),
          tempoFromFirstLoop: pickBoolean(),
          fixedLengthBarCount: pick([null, null, 1]),
          latencyOffsetMs: pick([-200, 0, 200]),
        }),
      ),
    () =>
      pick([
        () => dispatch(leaveEditor(songId)),
        () => dispatch(calibrateLatency()),
        () => device.beginInterruption(),
        () => system.setForeground(false),
        () => device.emit({ type: 'restart' }),
        () => device.stall(1500 * getRandom()),
        () => (device.droppedBlockCount = 5),
        () =>
          device.changeRoute(pick([WIRED_ROUTE, SPEAKER_ROUTE, BLUETOOTH_ROUTE]), {
            isOutputLost: pickBoolean(),
          }),
      ])(),
  ];
}

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  `${ACTION_COUNT} random actions and events with seed %i leave a valid song and no leak`,
  async (seed) => {
    const rig = await createEditorRig({ device: { jitterMs: 5, seed } });
    const { device, system, services } = rig;
    const songId = rig.getSong().id;
    device.inputSignal = (timeSec) => (timeSec % 1 < 0.1 ? 0.1 : 0);
    const getRandom = createRandom(seed);
    const actions = createActions(rig, getRandom);
    for (let count = 0; count < ACTION_COUNT; count++) {
      void actions[Math.floor(getRandom() * actions.length)]();
      await rig.advance(20 * getRandom());
      device.output.discardSamples();
    }

    device.endInterruption();
    system.setForeground(true);
    await rig.dispatch(enterEditor(songId));
    rig.engine.stop();
    await rig.advance(8000);
    await rig.advance(100);
    expect(device.output.getQueueCount()).toBe(0);
    rig.dispatch(leaveEditor(songId));
    await rig.advance(100);
    expect({
      isOutputOpen: device.isOutputOpen,
      openHandleCount: services.documentFiles.openHandleCount,
      listenerCounts: [device.listeners.size, system.foregroundListeners.size],
      descriptors: services.documentFiles.list('recordings'),
      errors: getNoticeMessages(rig).filter((message) => /could not/i.test(message)),
    }).toEqual({
      isOutputOpen: false,
      openHandleCount: 0,
      listenerCounts: [1, 2],
      descriptors: [],
      errors: [],
    });

    // Loading validates the song against the storage schema.
    await flushPersistence(rig);
    const song = selectSongById(rig.getState(), songId);
    const relaunched = await createStoreRig({ documentFiles: services.documentFiles });
    expect(selectSongById(relaunched.getState(), songId)).toEqual(song);
    const paths = Object.values(song.audioFiles).map((file) => file.path);
    expect(paths.filter((path) => !services.documentFiles.exists(path))).toEqual([]);
  },
);
