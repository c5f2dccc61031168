// The library's own JavaScript classes on its own C++ renderer. The objects in this file replace
// the JSI layer between them, which needs a React Native runtime.
import BaseAudioContext from 'react-native-audio-api/lib/commonjs/core/BaseAudioContext';

import { SAMPLE_RATE } from '@/song/timing';

// Decoding and worklets load React Native modules. The output uses neither.
jest.mock('react-native-audio-api/lib/commonjs/core/AudioDecoder', () => ({}));
jest.mock('react-native-audio-api/lib/commonjs/AudioAPIModule', () => ({}));
jest.mock('react-native-audio-api/lib/commonjs/specs', () => ({}));

const renderer = jest.requireActual('../../build/native-renderer/renderer.node');

function createBuffer(numberOfChannels, length, sampleRate) {
  const samples = new Float32Array(numberOfChannels * length);
  const getChannelData = (index) => samples.subarray(index * length, (index + 1) * length);
  return { numberOfChannels, length, sampleRate, samples, getChannelData };
}

function createParam(paramId) {
  return {
    get value() {
      return renderer.getValue(paramId);
    },
    set value(value) {
      renderer.setValue(paramId, value);
    },
    setValueAtTime: (value, time) => renderer.setValueAtTime(paramId, value, time),
    linearRampToValueAtTime: (value, time) =>
      renderer.linearRampToValueAtTime(paramId, value, time),
    checkCurveExclusion: () => ({ status: 'success' }),
  };
}

function createNode(nodeId, connectedNodeIds) {
  return {
    nodeId,
    connect(destination) {
      connectedNodeIds.add(nodeId);
      renderer.connectNode(nodeId, destination.nodeId);
    },
    disconnect() {
      connectedNodeIds.delete(nodeId);
      renderer.disconnectNode(nodeId);
    },
  };
}

function createSource(node) {
  return {
    ...node,
    playbackRate: createParam(renderer.getPlaybackRateParam(node.nodeId)),
    detune: createParam(renderer.getDetuneParam(node.nodeId)),
    stop: (time) => renderer.stopSource(node.nodeId, time),
  };
}

function createBufferSource(node) {
  const { nodeId } = node;
  return {
    ...createSource(node),
    setBuffer: (buffer) => renderer.setBuffer(nodeId, buffer.samples, buffer.numberOfChannels),
    start: (time, offset) => renderer.startBufferSource(nodeId, time, offset),
    set loop(isLooping) {
      renderer.setLoop(nodeId, Number(isLooping));
    },
    set onPositionChangedInterval(intervalMs) {
      renderer.setPositionInterval(nodeId, intervalMs);
    },
    set onPositionChanged(listenerId) {
      renderer.setPositionListener(nodeId, Number(listenerId));
    },
  };
}

function createQueue(node) {
  const { nodeId } = node;
  let queueChannelCount;
  return {
    ...createSource(node),
    enqueueBuffer({ samples, numberOfChannels }) {
      queueChannelCount ??= numberOfChannels;
      renderer.enqueueBuffer(nodeId, samples, numberOfChannels, queueChannelCount);
    },
    clearBuffers: () => renderer.clearBuffers(nodeId),
    start: (time, offset) => renderer.startQueue(nodeId, time, offset),
  };
}

/** Replaces the previous context. */
export function createRendererContext() {
  const listeners = [];
  const connectedNodeIds = new Set();
  const wrapNode = (nodeId) => createNode(nodeId, connectedNodeIds);
  globalThis.createAudioBuffer = createBuffer;
  globalThis.AudioEventEmitter = {
    addAudioEventListener: (_name, listener) => String(listeners.push(listener)),
  };

  const context = new BaseAudioContext({
    sampleRate: SAMPLE_RATE,
    destination: wrapNode(renderer.createContext(SAMPLE_RATE)),
    get currentTime() {
      return renderer.getCurrentTime();
    },
    createGain() {
      const nodeId = renderer.createGain();
      return { ...wrapNode(nodeId), gain: createParam(renderer.getGainParam(nodeId)) };
    },
    createWaveShaper() {
      const nodeId = renderer.createWaveShaper();
      return { ...wrapNode(nodeId), setCurve: (curve) => renderer.setCurve(nodeId, curve) };
    },
    createBufferSource: () => createBufferSource(wrapNode(renderer.createBufferSource())),
    createBufferQueueSource: () => createQueue(wrapNode(renderer.createQueue())),
  });

  return {
    context,
    renderFrames: renderer.renderFrames,
    deliverEvents() {
      for (let id = renderer.takeEvent(); id !== 0; id = renderer.takeEvent()) listeners[id - 1]();
    },
    countResources: () => ({
      activeSourceCount: renderer.countActiveSources(),
      connectedNodeCount: connectedNodeIds.size,
    }),
  };
}
