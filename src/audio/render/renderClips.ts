import type { JobOptions } from '@/jobs/runJob';
import type { JoinedAudio } from '@/song/joinClips';
import type { Clip, Song } from '@/song/model';
import { convertBeatRangeToFrames, convertBeatsToSeconds, getClipsBeatRange } from '@/song/timing';

import { runReadingJob } from '../wav/runReadingJob';
import { createPlanSource } from './createPlanSource';
import { planTrack } from './planTrack';
import type { RenderContext } from './RenderContext';
import { storeAudio } from './storeAudio';

/**
 * Sums `clips`, which must not be empty, into one file at the natural rate, for bounce and merge.
 * Mute and solo are ignored. The samples are floats, so a sum above full scale is kept.
 */
export function renderClips(
  context: RenderContext,
  song: Song,
  clips: readonly Clip[],
  { applyTrackVolume }: { applyTrackVolume: boolean },
  options: JobOptions,
): Promise<JoinedAudio> {
  return runReadingJob(context.documentFiles, options, async (job, reader) => {
    const { startBeat, endBeat } = getClipsBeatRange(clips, song.baseTempoBpm);
    const range = convertBeatRangeToFrames({ startBeat, endBeat }, song.baseTempoBpm);
    const plan = planTrack(song, clips, range, (track) => (applyTrackVolume ? track.volume : 1));
    await job.completeWork(0);
    return {
      audioFile: await storeAudio(context, job, createPlanSource(plan, reader), 1),
      startBeat,
      durationSec: convertBeatsToSeconds(endBeat - startBeat, song.baseTempoBpm),
    };
  });
}
