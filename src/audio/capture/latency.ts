import type { Settings } from '@/song/settings';
import { convertMillisecondsToFrames } from '@/song/timing';

import type { AudioRoute } from '../device/AudioDevice';

export interface Latency {
  /** From the output clock to the ear. It places taps and the playhead. */
  outputFrameCount: number;
  /** The round trip plus the manual offset. It places recorded audio. */
  totalFrameCount: number;
}

/** A measured round trip replaces the reported one, and the difference counts as output latency. */
export function getLatency(route: AudioRoute, settings: Settings, isMicrophone: boolean): Latency {
  const measuredMs: number | undefined = settings.measuredRoundTripMsByRouteId[route.id];
  const roundTripMs =
    isMicrophone && measuredMs !== undefined
      ? measuredMs
      : route.outputLatencyMs + route.inputLatencyMs;
  return {
    outputFrameCount: convertMillisecondsToFrames(Math.max(0, roundTripMs - route.inputLatencyMs)),
    totalFrameCount: convertMillisecondsToFrames(roundTripMs + settings.latencyOffsetMs),
  };
}
