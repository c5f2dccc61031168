/** The decoded samples of a file, in its own sample rate and channel layout. */
export interface ImportStream {
  sampleRate: number;
  channelCount: number;
  /** The speaker bits of WAVE_FORMAT_EXTENSIBLE; 0 when the file does not name its speakers. */
  channelMask: number;
  /** Exact for WAV. A system decoder's count is an estimate. */
  frameCount: number;
  /** The next interleaved frames, valid until the next call. Empty after the last. */
  readSamples(maxFrameCount: number): Promise<Float32Array>;
  close(): Promise<void>;
}
