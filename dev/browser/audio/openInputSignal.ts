import { SAMPLE_RATE } from '@/song/timing';

import { synthesizePart } from '../../demo/synthesizePart';
import { showPreviewNotice } from '../../page/showPreviewNotice';
import type { PreviewOptions } from '../../previewOptions';
import { hasMicrophone, openMicrophone, stopStream } from './microphone';

const LOOPBACK_DELAY_SEC = 0.06;
const SYNTH_GAINS = { synth: 1, clipping: 4 };

export interface InputSignal {
  node: AudioNode;
  stop(): void;
}

/** Opens what the preview records. `outputNode` is the source of the loopback. */
export async function openInputSignal(
  kind: PreviewOptions['input'],
  context: AudioContext,
  outputNode: AudioNode,
): Promise<InputSignal> {
  if (kind === 'loopback') {
    const node = outputNode.connect(new DelayNode(context, { delayTime: LOOPBACK_DELAY_SEC }));
    return { node, stop: () => outputNode.disconnect(node) };
  }
  if (kind === 'silence') return startSilence(context);
  if (kind !== 'microphone') return startSynth(context, SYNTH_GAINS[kind]);
  if (!(await hasMicrophone())) {
    showPreviewNotice('No microphone found. The preview records a synthesized guitar.');
    return startSynth(context, SYNTH_GAINS.synth);
  }
  const stream = await openMicrophone();
  return { node: context.createMediaStreamSource(stream), stop: () => stopStream(stream) };
}

function startSilence(context: AudioContext): InputSignal {
  const node = new ConstantSourceNode(context, { offset: 0 });
  node.start();
  return { node, stop: () => node.stop() };
}

function startSynth(context: AudioContext, gain: number): InputSignal {
  const samples = synthesizePart('guitar', { beatCount: 16, tempoBpm: 120 });
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(
    samples.map((sample) => Math.max(-1, Math.min(1, sample * gain))),
    0,
  );
  const node = new AudioBufferSourceNode(context, { buffer, loop: true });
  node.start();
  return { node, stop: () => node.stop() };
}
