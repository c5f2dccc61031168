// Audio in and out of the page. Both helpers observe or replace browser APIs, not the app.
import type { Page } from '@playwright/test';

import { SAMPLE_RATE } from '@/song/timing';

const CAPTURE_PROCESSOR_SOURCE = `
  registerProcessor('capture', class extends AudioWorkletProcessor {
    process([channels]) {
      this.port.postMessage(channels[0] ?? new Float32Array(128));
      return true;
    }
  });`;

/** Call before navigating. Returns a function that records the left channel of the speakers. */
export async function tapOutput(page: Page) {
  await page.addInitScript(() => {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination, ...indices) {
      if (destination instanceof AudioDestinationNode) window.outputNode = this;
      return connect.call(this, destination, ...indices);
    };
  });

  return async function captureOutput(durationSec: number) {
    const samples = await page.evaluate(
      async ({ frameCount, processorSource }) => {
        const { outputNode } = window;
        const { context } = outputNode;
        const blob = new Blob([processorSource], { type: 'text/javascript' });
        await (context.captureModule ??= context.audioWorklet.addModule(URL.createObjectURL(blob)));
        const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
        outputNode.connect(captureNode);
        const capturedSamples = [];
        await new Promise((resolve) => {
          captureNode.port.onmessage = ({ data }) => {
            if (capturedSamples.push(...data) >= frameCount) resolve();
          };
        });
        captureNode.port.close();
        outputNode.disconnect(captureNode);
        // One string crosses to the test process much faster than an array of numbers.
        return JSON.stringify(capturedSamples.slice(0, frameCount));
      },
      { frameCount: durationSec * SAMPLE_RATE, processorSource: CAPTURE_PROCESSOR_SOURCE },
    );
    return Float32Array.from(JSON.parse(samples));
  };
}

/** Call before navigating. Returns a function that sets the tone that the microphone hears. */
export async function installToneMicrophone(page: Page, amplitude: number) {
  await page.context().grantPermissions(['microphone']);
  await page.addInitScript((gain) => {
    const context = new AudioContext({ sampleRate: 48_000 });
    window.microphoneTone = new OscillatorNode(context);
    window.microphoneTone.start();
    const signal = window.microphoneTone.connect(new GainNode(context, { gain }));
    navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'audioinput' }];
    navigator.mediaDevices.getUserMedia = async () =>
      signal.connect(context.createMediaStreamDestination()).stream;
  }, amplitude);

  return (frequencyHz: number) =>
    page.evaluate((value) => void (window.microphoneTone.frequency.value = value), frequencyHz);
}
