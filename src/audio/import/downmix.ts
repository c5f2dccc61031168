import type { PcmBlock } from '../device/AudioDevice';
import { deinterleaveStereo } from '../dsp/pcmBlock';
import { ScratchBuffer } from '../dsp/ScratchBuffer';

/** A channel's gains into the left and the right output. */
type StereoGains = readonly [number, number];

const LEFT: StereoGains = [1, 0];
const RIGHT: StereoGains = [0, 1];
const CENTER: StereoGains = [Math.SQRT1_2, Math.SQRT1_2];
const SURROUND_LEFT: StereoGains = [Math.SQRT1_2, 0];
const SURROUND_RIGHT: StereoGains = [0, Math.SQRT1_2];
const SURROUND_CENTER: StereoGains = [0.5, 0.5];
const LOW_FREQUENCY: StereoGains = [0, 0];

/** By bit of the channel mask: front, back, front inner, back center, side. */
const SPEAKER_GAINS = [
  LEFT,
  RIGHT,
  CENTER,
  LOW_FREQUENCY,
  SURROUND_LEFT,
  SURROUND_RIGHT,
  LEFT,
  RIGHT,
  SURROUND_CENTER,
  SURROUND_LEFT,
  SURROUND_RIGHT,
];

/** The usual layouts by channel count: 3.0, quadraphonic, 5.0, 5.1, 6.1 and 7.1. */
const DEFAULT_CHANNEL_MASKS: Partial<Record<number, number>> = {
  3: 0x7,
  4: 0x33,
  5: 0x37,
  6: 0x3f,
  7: 0x70f,
  8: 0x63f,
};

/** Channels without a known speaker alternate between left and right. The sum cannot clip. */
function getChannelGains(channelCount: number, channelMask: number): StereoGains[] {
  const mask = channelMask || (DEFAULT_CHANNEL_MASKS[channelCount] ?? 0);
  const speakerGains = SPEAKER_GAINS.filter((_, bit) => mask & (1 << bit));
  const gains = Array.from(
    { length: channelCount },
    (_, channel) => speakerGains[channel] ?? (channel % 2 === 0 ? LEFT : RIGHT),
  );
  const sumSide = (side: number): number => gains.reduce((sum, gain) => sum + gain[side], 0);
  const maxSum = Math.max(sumSide(0), sumSide(1));
  return gains.map(([leftGain, rightGain]) => [leftGain / maxSum, rightGain / maxSum]);
}

/**
 * Returns the conversion of interleaved samples to a block, which is valid until its next call.
 * More than 2 channels become stereo.
 */
export function createDownmix(
  channelCount: number,
  channelMask: number,
): (samples: Float32Array) => PcmBlock {
  if (channelCount === 1) return (samples) => [samples];
  const buffers = [new ScratchBuffer(), new ScratchBuffer()];
  const channelGains = getChannelGains(channelCount, channelMask);
  return (samples) => {
    const frameCount = samples.length / channelCount;
    const [left, right] = buffers.map((buffer) => buffer.getZeros(frameCount));
    if (channelCount === 2) return deinterleaveStereo(samples, [left, right]);
    channelGains.forEach(([leftGain, rightGain], channel) => {
      for (let frame = 0; frame < frameCount; frame++) {
        const sample = samples[frame * channelCount + channel];
        left[frame] += sample * leftGain;
        right[frame] += sample * rightGain;
      }
    });
    return [left, right];
  };
}
