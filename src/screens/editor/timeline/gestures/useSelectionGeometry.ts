import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { getMoveLimits, getTrimLimits } from '@/song/clipLimits';
import type { Song } from '@/song/model';
import { selectSelectedClips } from '@/store/editor/editorSelectors';
import { useAppSelector } from '@/store/hooks';

import type { ClipBox } from '../geometry/clipBoxes';
import type { SelectionLimits } from '../geometry/dragPreviews';
import { selectPlacedClips } from '../selectPlacedClips';

interface SelectionGeometry {
  boxes: ClipBox[];
  limits: SelectionLimits;
}

/** What the UI thread needs to start and preview a drag of the selection; null without one. */
export function useSelectionGeometry(song: Song): SharedValue<SelectionGeometry | null> {
  const clips = useAppSelector(selectSelectedClips);
  const placedClips = useAppSelector(selectPlacedClips);
  const geometry = useSharedValue<SelectionGeometry | null>(null);
  useEffect(() => {
    if (clips.length === 0) {
      geometry.set(null);
      return;
    }
    const selectedClips = new Set(clips);
    geometry.set({
      boxes: placedClips
        .filter(({ clip }) => selectedClips.has(clip))
        .map(({ laneIndex, startBeat, endBeat }) => ({
          laneIndex,
          startBeat,
          endBeat,
        })),
      limits: {
        move: getMoveLimits(song, clips),
        start: getTrimLimits(song, clips, 'start'),
        end: getTrimLimits(song, clips, 'end'),
      },
    });
  }, [clips, placedClips, song, geometry]);
  return geometry;
}
