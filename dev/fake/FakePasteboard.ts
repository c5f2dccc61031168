import type { AudioPasteboard } from '@/audio/device/AudioDevice';

import type { MemoryFileStore } from './MemoryFileStore';

export class FakePasteboard implements AudioPasteboard {
  content: { bytes: Uint8Array; mimeType: string } | null = null;
  private readCount = 0;

  constructor(private readonly cacheFiles: MemoryFileStore) {}

  async readAudio(): Promise<string | null> {
    if (!this.content) return null;
    const cachePath = `pasteboard/${this.readCount++}`;
    this.cacheFiles.writeBytes(cachePath, this.content.bytes);
    return cachePath;
  }

  async writeAudio(cachePath: string, mimeType: string): Promise<void> {
    this.content = { bytes: this.cacheFiles.readBytes(cachePath), mimeType };
  }
}
