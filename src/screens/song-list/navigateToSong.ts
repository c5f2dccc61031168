import { router } from 'expo-router';

/** Opens the editor directly above the Song List, so that two editors are never mounted. */
export function navigateToSong(songId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.push({ pathname: '/song/[id]', params: { id: songId } });
}
