import type { FileStore } from '@/storage/FileStore';

import type { AudioCodec } from '../device/AudioDevice';

/** What renders and imports need from the system. */
export interface RenderContext {
  documentFiles: FileStore;
  cacheFiles: FileStore;
  codec: AudioCodec;
  createId(): string;
}
