import { areElementsIdentical } from '@/song/collections';
import type { Clip, Song } from '@/song/model';
import type { MetronomeSound } from '@/song/settings';
import { convertBeatsToFrames, getSongEndBeat } from '@/song/timing';
import { groupClipsByTrack } from '@/song/tracks';

import type { AudioOutput } from '../device/AudioDevice';
import type { AudioFileReader } from '../wav/AudioFileReader';
import { createMetronomeSource } from './metronomeSource';
import { Player } from './Player';
import type { QueueSource } from './QueueFeed';
import { createTrackSource } from './songSources';
import type { Timeline } from './Timeline';

/** A recording that is heard while it is being made. */
interface MonitoredRecording {
  createMonitorSource(): QueueSource;
}

interface PlaybackContent {
  song: Song;
  metronomeSound: MetronomeSound;
  /** A count-in sounds either way. */
  isMetronomeEnabled: boolean;
  recordings: MonitoredRecording[];
  /** True when playback stops by itself after the last clip. */
  isEndingWithSong: boolean;
}

interface CachedSource {
  dependencies: readonly unknown[];
  source: QueueSource;
}

/** Decides what sounds during one run of the transport, and replaces only what has changed. */
export class Playback {
  readonly player: Player;
  /** The end of the last clip, in song frames. */
  songEndFrame = 0;
  private songEndBeat = 0;
  private clips: Clip[] | null = null;
  private clipsByTrackIndex: Clip[][] = [];
  private cachedSources = new Map<unknown, CachedSource>();
  /** What changes at a given frame, unlike an edit: the path and the recordings. */
  private timedInputs: unknown[] = [];

  constructor(
    readonly timeline: Timeline,
    output: AudioOutput,
    private readonly reader: AudioFileReader,
  ) {
    this.player = new Player(output, timeline.rates);
  }

  setContent(content: PlaybackContent): void {
    const { timeline, reader } = this;
    const { path } = timeline;
    const { song } = content;
    this.indexClips(song);

    const previousSources = this.cachedSources;
    this.cachedSources = new Map();
    const addSource = (key: unknown, inputs: unknown[], createSource: () => QueueSource): void => {
      const dependencies = [path.version, ...inputs];
      const cached = previousSources.get(key);
      const isCurrent = cached && areElementsIdentical(cached.dependencies, dependencies);
      this.cachedSources.set(key, isCurrent ? cached : { dependencies, source: createSource() });
    };

    const songRange = { startFrame: 0, endFrame: this.songEndFrame };
    const audibleEndFrame = path.getLastSection().loop ? null : this.songEndFrame;
    this.clipsByTrackIndex.forEach((clips, trackIndex) => {
      if (clips.length === 0) return;
      addSource(trackIndex, [audibleEndFrame, clips], () =>
        createTrackSource({ song, trackIndex, clips, songRange, path, reader }),
      );
    });
    for (const recording of content.recordings) {
      addSource(recording, [], () => recording.createMonitorSource());
    }
    if (content.isMetronomeEnabled || timeline.countInBeatCount > 0) {
      const sound = content.metronomeSound;
      const lastBeat = content.isEndingWithSong ? this.songEndBeat - 1e-6 : Infinity;
      const endBeat = content.isMetronomeEnabled ? lastBeat : 0;
      addSource('metronome', [sound, endBeat], () =>
        createMetronomeSource(timeline, { sound, endBeat }),
      );
    }
    const sources = Array.from(this.cachedSources.values(), ({ source }) => source);
    const timedInputs = [path.version, ...content.recordings];
    const isUrgent = !areElementsIdentical(timedInputs, this.timedInputs);
    this.timedInputs = timedInputs;
    this.player.setSources(sources, { isUrgent });
  }

  /** A track's array keeps its identity for as long as its clips are unchanged. */
  private indexClips(song: Song): void {
    if (song.clips === this.clips) return;
    this.clips = song.clips;
    this.songEndBeat = getSongEndBeat(song);
    this.songEndFrame = convertBeatsToFrames(this.songEndBeat, song.baseTempoBpm);
    this.clipsByTrackIndex = groupClipsByTrack(song, song.clips).map((clips, index) => {
      const previousClips = this.clipsByTrackIndex[index];
      return previousClips && areElementsIdentical(previousClips, clips) ? previousClips : clips;
    });
  }
}
