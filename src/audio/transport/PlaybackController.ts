import type { LoopRegion, Song } from '@/song/model';
import { DEFAULT_SETTINGS, type Settings } from '@/song/settings';
import { convertBeatRangeToFrames, convertBeatsToFrames, type FrameRange } from '@/song/timing';

import { isMonitorable } from '../capture/monitorSource';
import type { Recorder } from '../capture/Recorder';
import type { AudioOutput } from '../device/AudioDevice';
import { Playback } from '../playback/Playback';
import { getPlaybackStartFrame } from '../playback/scheduling';
import { containsFrame, isSameRange } from '../playback/SongPath';
import { Timeline } from '../playback/Timeline';
import type { AudioFileReader } from '../wav/AudioFileReader';

interface PlaybackStart {
  beat: number;
  /** The output frame at which `beat` sounds. It may be in the past. Default: as soon as possible. */
  outputFrame?: number;
  countInBeatCount?: number;
  isLoopIgnored?: boolean;
  /** Treats the current tempo as the base tempo, for a first loop that will replace both. */
  isTempoRebased?: boolean;
}

/** Keeps playback in step with the song, its loop region, the rate and the recordings. */
export class PlaybackController {
  song: Song | null = null;
  loopRegion: LoopRegion | null = null;
  rate = 1;
  settings: Settings = DEFAULT_SETTINGS;
  private playback: Playback | null = null;
  private isEndingWithSong = false;

  constructor(private readonly reader: AudioFileReader) {}

  getTimeline(): Timeline | null {
    return this.playback?.timeline ?? null;
  }

  /** The earliest stream frame at which a change can be heard. */
  getCommandFrame(): number {
    const { playback } = this;
    return playback ? playback.timeline.getStreamFrame(playback.player.getCommandFrame()) : 0;
  }

  /** Replaces any running playback. Nothing sounds before the next `synchronize`. */
  start(output: AudioOutput, song: Song, start: PlaybackStart): Timeline {
    this.stop();
    const baseTempoBpm = start.isTempoRebased ? song.tempoBpm : song.baseTempoBpm;
    const loop = start.isLoopIgnored ? null : this.getSongLoop(baseTempoBpm);
    const timeline = new Timeline({
      baseTempoBpm,
      timeSignature: song.timeSignature,
      rate: start.isTempoRebased ? 1 : this.rate,
      outputFrame: start.outputFrame ?? getPlaybackStartFrame(output),
      songFrame: getEntryFrame(convertBeatsToFrames(start.beat, baseTempoBpm), loop),
      loop,
      countInBeatCount: start.countInBeatCount ?? 0,
    });
    this.playback = new Playback(timeline, output, this.reader);
    return timeline;
  }

  stop(): void {
    this.playback?.player.stop();
    this.playback = null;
    this.reader.closeAll();
  }

  seek(beat: number): void {
    const timeline = this.getTimeline();
    if (!timeline) return;
    const loop = this.getSongLoop(timeline.baseTempoBpm);
    const songFrame = getEntryFrame(convertBeatsToFrames(beat, timeline.baseTempoBpm), loop);
    timeline.seek(songFrame, loop, this.getCommandFrame());
  }

  /**
   * Applies every change. `writingRecorders` are heard through their own queues. They and
   * `otherRecorders`, which are about to start or are being added to the song, lock the rate and
   * may override the loop.
   */
  synchronize(writingRecorders: Recorder[], otherRecorders: Recorder[]): void {
    const { playback, song, settings } = this;
    if (!playback || !song) return;
    const { timeline, player } = playback;
    const isOwn = (recorder: Recorder): boolean => recorder.options.timeline === timeline;
    const recorders = [...writingRecorders, ...otherRecorders].filter(isOwn);

    const loop = this.getEffectiveLoop(timeline, recorders);
    if (!isSameRange(loop, timeline.path.getLastSection().loop)) {
      timeline.changeLoop(loop, this.getCommandFrame());
    }
    this.isEndingWithSong = !loop && song.clips.length > 0 && recorders.length === 0;
    player.setRate(recorders.length > 0 ? timeline.getRate() : this.rate);
    playback.setContent({
      song,
      metronomeSound: settings.metronomeSound,
      isMetronomeEnabled: settings.metronomeEnabled,
      recordings: writingRecorders.filter(isOwn).filter(isMonitorable),
      isEndingWithSong: this.isEndingWithSong,
    });
    player.pumpAfterCommand();
  }

  pump(): void {
    this.playback?.player.pump();
  }

  invalidateQueues(): void {
    this.playback?.player.invalidate();
  }

  /** True when looping is off and the last clip has been heard at `heardFrame`. */
  hasReachedEnd(heardFrame: number): boolean {
    if (!this.playback || !this.isEndingWithSong) return false;
    const { timeline, songEndFrame } = this.playback;
    const streamFrame = timeline.getStreamFrame(heardFrame);
    const { songFrame, frameCount } = timeline.path.getSegment(streamFrame);
    return songFrame >= songEndFrame && frameCount === Infinity;
  }

  private getEffectiveLoop(timeline: Timeline, recorders: Recorder[]): FrameRange | null {
    const overriding = recorders.findLast(({ options }) => options.kind !== 'overdub');
    // A first loop brings its own region, and a linear recording has none.
    return overriding ? overriding.loop : this.getSongLoop(timeline.baseTempoBpm);
  }

  private getSongLoop(baseTempoBpm: number): FrameRange | null {
    if (!this.loopRegion?.loopEnabled) return null;
    const { loopStartBeat: startBeat, loopEndBeat: endBeat } = this.loopRegion;
    return convertBeatRangeToFrames({ startBeat, endBeat }, baseTempoBpm);
  }
}

function getEntryFrame(songFrame: number, loop: FrameRange | null): number {
  return loop && !containsFrame(loop, songFrame) ? loop.startFrame : songFrame;
}
