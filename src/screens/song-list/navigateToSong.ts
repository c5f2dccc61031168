import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens the editor directly above the Song List, so that two editors are never mounted. */
export function navigateToSong(songId: string): void {
  Keyboard.dismiss();
  if (router.canDismiss()) router.dismissAll();
  router.push({ pathname: '/song/[id]', params: { id: songId } });
}

/** Closes any screen above the editor of `songId`, which stays mounted and keeps playing. */
export function returnToSong(songId: string): void {
  router.dismissTo({ pathname: '/song/[id]', params: { id: songId } });
}
