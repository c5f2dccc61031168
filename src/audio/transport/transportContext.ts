import type { Song } from '@/song/model';
import type { Settings } from '@/song/settings';
import type { FileStore } from '@/storage/FileStore';

import type { Latency } from '../capture/latency';
import type { DeviceStreams } from '../device/DeviceStreams';

/** What the transport needs for one command: an open device and a song. */
export interface TransportContext {
  streams: DeviceStreams;
  song: Song;
  settings: Settings;
  latency: Latency;
  timeMs: number;
  files: FileStore;
  createId(): string;
}

/** The output frame that is heard at `timeMs`. */
export function getHeardFrame(context: TransportContext, timeMs = context.timeMs): number {
  return context.streams.estimateOutputFrame(timeMs) - context.latency.outputFrameCount;
}
