import type { AudioPasteboard } from '@/audio/device/AudioDevice';

import { writePartFile } from '../../demo/writePartFile';
import { FakePasteboard } from '../../fake/FakePasteboard';
import { MemoryFileStore } from '../../fake/MemoryFileStore';

/** A pasteboard for this page only: browsers put no audio on the system clipboard. */
export function createPasteboard(cacheFiles: MemoryFileStore, hasAudio: boolean): AudioPasteboard {
  const pasteboard = new FakePasteboard(cacheFiles);
  if (hasAudio) {
    const files = new MemoryFileStore();
    const { path } = writePartFile(files, 'pasteboard', 'horn', { beatCount: 8, tempoBpm: 120 });
    pasteboard.content = { bytes: files.readBytes(path), mimeType: 'audio/wav' };
  }
  return pasteboard;
}
