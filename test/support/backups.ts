import { restoreBackup } from '@/backup/restoreBackup';
import { writeBackup } from '@/backup/writeBackup';

import { createFakeServices } from '../../dev/fake/createFakeServices';

export async function createBackupBytes(services, song) {
  const { cachePath } = await writeBackup(services, song, {});
  return services.cacheFiles.readBytes(cachePath);
}

/** Restores `bytes` into `services`, by default those of an empty device. */
export function restoreBytes(bytes, services = createFakeServices(), options = {}) {
  services.cacheFiles.writeBytes('picked', bytes);
  return restoreBackup(services, 'picked', options);
}
