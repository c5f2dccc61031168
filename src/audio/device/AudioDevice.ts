/** One array per channel (1 or 2), all of the same length. */
export type PcmBlock = Float32Array[];

/** Rate changes take effect on multiples of this many output frames. */
export const RENDER_QUANTUM_FRAME_COUNT = 128;

/** Buses 0 to 7 carry the tracks. This one carries the metronome and the calibration signal. */
export const CUE_BUS_INDEX = 8;

/** Buses 9 to 16 are a second bank for the tracks; see `BankedOutput`. */
export const BUS_COUNT = 17;

/** Length of the linear ramp of `setBusGain`. */
export const BUS_GAIN_RAMP_FRAME_COUNT = 480;

export interface QueueOptions {
  busIndex: number;
  /** Fixes the queue's channel count. */
  firstBlock: PcmBlock;
  /** Output frame of the first sample. A late queue starts late and skips nothing. */
  startFrame: number;
  /** Read position in `firstBlock` at `startFrame`, from 0 up to 1. */
  startOffset: number;
  /** Source frames per output frame: a 32-bit float from 1/6 to 6. */
  rate: number;
  /** Length of a linear fade-in that begins at `startFrame`; 0 for none. */
  fadeFrameCount: number;
}

/**
 * Plays blocks back to back with linear interpolation. An empty queue is silent and continues
 * late. The caller does not modify a block after passing it.
 */
export interface PcmQueue {
  enqueue(block: PcmBlock): void;
  /** `frame` is a multiple of `RENDER_QUANTUM_FRAME_COUNT` and not before an earlier change. */
  setRate(rate: number, frame: number): void;
  /**
   * Fades out linearly from `frame`, which is not before the end of the fade-in, then releases
   * the queue. The fade-out complements a fade-in of the same frames. Called once.
   */
  stop(frame: number, fadeFrameCount: number): void;
}

/** Queues, summed on gain buses, summed into the soft clipper. Frames are at 48 kHz. */
export interface AudioOutput {
  /** The next frame to be rendered. It advances by one I/O buffer at a time. */
  getCurrentFrame(): number;
  getIoBufferFrameCount(): number;
  startQueue(options: QueueOptions): PcmQueue;
  /** Ramps from the current gain, which is initially 1. May be called at any frequency. */
  setBusGain(busIndex: number, gain: number): void;
}

export interface AudioRoute {
  /** Identifies the output device across launches: speaker, wired, or one Bluetooth device. */
  id: string;
  name: string;
  outputKind: 'speaker' | 'wired' | 'bluetooth' | 'other';
  /** Identifies the input device or inter-app source, also while the input is closed. */
  inputId: string;
  /** From the moment `getCurrentFrame` reaches a frame until that frame is heard. */
  outputLatencyMs: number;
  /** From a sound until the earliest delivery of a block that ends with it. */
  inputLatencyMs: number;
}

export interface InputSource {
  id: string;
  name: string;
  kind: 'microphone' | 'app' | 'host';
}

export const MICROPHONE_SOURCE_ID = 'microphone';

export type InterAppStatus =
  | { state: 'unavailable' }
  | { state: 'available' }
  | { state: 'connected'; peerName: string; peerKind: 'app' | 'host' };

export type AudioDeviceEvent =
  /** Emitted at least every 100 ms while the output is open, also in the background. */
  | { type: 'tick' }
  /** Mono input in order. A stall of JavaScript delays blocks; dropped input is not reported. */
  | { type: 'input'; samples: Float32Array; sampleRate: number }
  /**
   * May be emitted although no device changed. When an inter-app source disappears, the device
   * returns to the microphone and emits this event.
   */
  | { type: 'routeChange'; route: AudioRoute; isOutputLost: boolean }
  /** A call or another app took the audio, or the device failed. It is unusable until reopened. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded' }
  /** The system restarted its audio engine. The `AudioOutput` stays valid; timing is lost. */
  | { type: 'restart' }
  | { type: 'interAppChange'; status: InterAppStatus };

export interface DecodedAudio {
  sampleRate: number;
  channelCount: number;
  /** From the container; it can be inexact. */
  durationSec: number;
  /** The next interleaved frames in WAV channel order, at most 1 s; null after the last. */
  readFrames(): Promise<Float32Array | null>;
  close(): Promise<void>;
}

export interface AacEncoder {
  /** Takes interleaved 16-bit stereo frames at 48 kHz. */
  writeFrames(samples: Int16Array): Promise<void>;
  /** Completes the M4A file. */
  finish(): Promise<void>;
  /** Releases the encoder. The caller deletes the partial file. */
  abort(): Promise<void>;
}

/** The system's codecs. Paths are relative to the cache directory. */
export interface AudioCodec {
  /** Rejects if the system cannot decode the file. */
  openDecoder(cachePath: string): Promise<DecodedAudio>;
  openAacEncoder(cachePath: string): Promise<AacEncoder>;
}

/** Paths are relative to the cache directory. */
export interface AudioPasteboard {
  /** Copies the pasteboard's audio to a new file and returns its path; null if it has none. */
  readAudio(): Promise<string | null>;
  writeAudio(cachePath: string, mimeType: string): Promise<void>;
}

export type BackgroundActivity = 'none' | 'playback' | 'recording';

/** The hardware boundary. It knows nothing about songs. */
export interface AudioDevice {
  /** A monotonic clock. */
  getTimeMs(): number;
  /** Activates the audio session. Each output has a clock of its own. Rejects on failure. */
  openOutput(): Promise<AudioOutput>;
  /** Needs an open output and the microphone permission. Replaces an open input. */
  openInput(sourceId: string): Promise<void>;
  closeInput(): Promise<void>;
  /** Closes the input and the output and releases all queues. Does nothing when closed. */
  close(): Promise<void>;
  getRoute(): AudioRoute;
  /** The microphone first, then the inter-app sources that are available now. */
  listInputSources(): Promise<InputSource[]>;
  getInterAppStatus(): InterAppStatus;
  /** Tells the system what must continue while the screen is locked. */
  setBackgroundActivity(activity: BackgroundActivity): void;
  /** Returns the function that removes the listener. */
  subscribe(listener: (event: AudioDeviceEvent) => void): () => void;
  codec: AudioCodec;
  pasteboard: AudioPasteboard;
}
