import { convertMillisecondsToFrames } from '@/song/timing';

import type { AudioOutput } from '../device/AudioDevice';
import { CROSSFADE_FRAME_COUNT, QueueFeed, type QueueSource } from './QueueFeed';
import type { RateMap } from './RateMap';
import { getSchedulableFrame, isFrameMissed, roundUpToQuantum } from './scheduling';

const LOOKAHEAD_FRAME_COUNT = convertMillisecondsToFrames(600);
/** The lookahead of a new queue until the next pump. It still outlasts a stall of 400 ms. */
const INITIAL_LOOKAHEAD_FRAME_COUNT = convertMillisecondsToFrames(450);

/** Starting more queues than this would make an edit take most of a display frame. */
const MAX_COMMAND_QUEUE_COUNT = 3;

/** A burst of changes is merged instead of being scheduled further ahead than this. */
const MAX_COMMAND_DELAY_FRAME_COUNT = convertMillisecondsToFrames(15);

/** Keeps a slider drag below the device's limit of pending parameter changes. */
const MIN_RATE_INTERVAL_FRAME_COUNT = convertMillisecondsToFrames(30);

function findSourcesWithoutFeed(sources: QueueSource[], feeds: QueueFeed[]): QueueSource[] {
  return sources.filter((source) => !feeds.some((feed) => feed.source === source));
}

/**
 * Plays a set of sources in step. One operation changes queued audio: a new queue starts and the
 * old one stops at the same frame, with a crossfade that leaves equal content unchanged.
 */
export class Player {
  private feeds: QueueFeed[] = [];
  private sources: QueueSource[] = [];
  /** Feeds whose timing or bus is no longer valid. */
  private readonly staleFeeds = new Set<QueueFeed>();
  private hasUrgentChange = false;
  private targetRate: number;
  private nextCommandFrame: number;
  private nextRateFrame = -Infinity;
  private readonly originFrame: number;

  constructor(
    private readonly output: AudioOutput,
    private readonly rates: RateMap,
  ) {
    const origin = rates.getLastChange();
    this.targetRate = origin.rate;
    this.originFrame = origin.outputFrame;
    this.nextCommandFrame = origin.outputFrame;
  }

  /** The earliest output frame at which a change can be heard. */
  getCommandFrame(): number {
    return Math.max(getSchedulableFrame(this.output), this.nextCommandFrame);
  }

  /** Sources are compared by identity. The next `pump` applies the change. */
  setSources(sources: QueueSource[], { isUrgent }: { isUrgent: boolean }): void {
    this.sources = sources;
    this.hasUrgentChange ||= isUrgent;
  }

  setRate(rate: number): void {
    this.targetRate = Math.fround(rate);
  }

  /** Makes the next `pump` replace every queue, as after the device lost its timing. */
  invalidate(): void {
    this.feeds.forEach((feed) => this.staleFeeds.add(feed));
  }

  /** Leaves a large change that is not urgent to the next device event. The old queues play on. */
  pumpAfterCommand(): void {
    const newSources = findSourcesWithoutFeed(this.sources, this.feeds);
    if (this.hasUrgentChange || newSources.length <= MAX_COMMAND_QUEUE_COUNT) this.pump();
  }

  /** Applies pending changes, replaces queues that ran empty and refills the rest. */
  pump(): void {
    const { output, feeds: previousFeeds } = this;
    this.hasUrgentChange = false;
    const renderedFrame = output.getCurrentFrame() + output.getIoBufferFrameCount();
    for (const feed of this.feeds) {
      if (feed.isExhausted(renderedFrame)) this.staleFeeds.add(feed);
    }
    if (this.nextCommandFrame <= getSchedulableFrame(output) + MAX_COMMAND_DELAY_FRAME_COUNT) {
      this.applyRate();
      this.replaceFeeds();
    }
    this.fillFeeds(this.feeds.filter((feed) => !previousFeeds.includes(feed)));
  }

  stop(): void {
    const frame = this.getCommandFrame();
    this.feeds.forEach((feed) => feed.stop(frame));
    this.feeds = [];
    this.sources = [];
  }

  private applyRate(): void {
    const rate = this.targetRate;
    if (rate === this.rates.getLastChange().rate) return;
    if (this.getCommandFrame() < this.nextRateFrame) return;

    // A higher rate drains the queues faster, so they are filled for it first.
    this.fillFeeds();
    const frame = this.getCommandFrame();
    this.rates.addChange(frame, rate);
    this.nextRateFrame = frame + MIN_RATE_INTERVAL_FRAME_COUNT;
    for (const feed of this.feeds) {
      feed.setRate(rate, frame);
      if (feed.source.clock === 'output') this.staleFeeds.add(feed);
    }
    if (isFrameMissed(this.output, frame)) this.invalidate();
  }

  private replaceFeeds(): void {
    const isCurrent = (feed: QueueFeed): boolean =>
      this.sources.includes(feed.source) && !this.staleFeeds.has(feed);
    const keptFeeds = this.feeds.filter(isCurrent);
    const oldFeeds = this.feeds.filter((feed) => !isCurrent(feed));
    const newSources = findSourcesWithoutFeed(this.sources, keptFeeds);
    if (oldFeeds.length === 0 && newSources.length === 0) return;

    const { frame, newFeeds } = this.prepareFeeds(newSources);
    // At the origin nothing precedes the audio, so its attack needs no fade.
    const fadeFrameCount = frame > this.originFrame ? CROSSFADE_FRAME_COUNT : 0;
    newFeeds.forEach((feed) => feed.start(this.output, fadeFrameCount));
    oldFeeds.forEach((feed) => feed.stop(frame));
    this.feeds = [...keptFeeds, ...newFeeds];
    this.staleFeeds.clear();
    this.nextCommandFrame = roundUpToQuantum(frame + CROSSFADE_FRAME_COUNT);
    if (isFrameMissed(this.output, frame)) newFeeds.forEach((feed) => this.staleFeeds.add(feed));
  }

  /** Renders the first blocks. If that takes past their start frame, tries again further ahead. */
  private prepareFeeds(sources: QueueSource[]): { frame: number; newFeeds: QueueFeed[] } {
    for (let delayFrameCount = 0; ;) {
      const attemptFrame = this.output.getCurrentFrame();
      const frame = this.getCommandFrame() + delayFrameCount;
      const newFeeds = sources.map((source) => new QueueFeed(source, this.rates, frame));
      if (!isFrameMissed(this.output, frame)) return { frame, newFeeds };
      delayFrameCount = roundUpToQuantum(1.5 * (this.output.getCurrentFrame() - attemptFrame));
    }
  }

  /** One block per queue in turn, so that a slow track cannot starve the others. */
  private fillFeeds(newFeeds: QueueFeed[] = []): void {
    const currentFrame = this.output.getCurrentFrame();
    const rate = Math.max(this.targetRate, this.rates.getLastChange().rate);
    let feeds = this.feeds.filter((feed) => !this.staleFeeds.has(feed));
    while (feeds.length > 0) {
      feeds = feeds.filter((feed) => {
        const lookaheadFrameCount = newFeeds.includes(feed)
          ? INITIAL_LOOKAHEAD_FRAME_COUNT
          : LOOKAHEAD_FRAME_COUNT;
        return feed.enqueueBlock(currentFrame, lookaheadFrameCount, rate);
      });
    }
  }
}
