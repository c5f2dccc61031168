import { useMemo } from 'react';

import { useServices } from '@/services/ServicesContext';
import { moveSelection, trimSelection } from '@/store/editor/clipThunks';
import { setSelection, toggleClipSelection } from '@/store/editor/editorSlice';
import { useAppStore } from '@/store/hooks';

import type { PlacedClip } from '../geometry/clipBoxes';
import type { ClipDrag } from '../geometry/dragPreviews';
import {
  findClipIdsAt,
  findClipIdsInArea,
  getTapSelection,
  type LanePoint,
} from '../geometry/hitTesting';
import { selectPlacedClips } from '../selectPlacedClips';

/** What the gestures in the lanes do. Each runs on the JavaScript thread. */
interface ClipEditing {
  selectAt(point: LanePoint, pointsPerBeat: number): void;
  toggleAt(point: LanePoint, pointsPerBeat: number): void;
  selectArea(from: LanePoint, to: LanePoint): void;
  applyDrag(drag: ClipDrag): void;
}

/** Reads the clips from the store, so that an edit does not rebuild the gestures. */
export function useClipEditing(): ClipEditing {
  const store = useAppStore();
  const services = useServices();
  return useMemo(() => {
    const getSelectedIds = (): string[] => store.getState().editor.selectedClipIds;
    const getClips = (): PlacedClip[] => selectPlacedClips(store.getState());
    return {
      selectAt: (point, pointsPerBeat) => {
        const hitIds = findClipIdsAt(getClips(), point, pointsPerBeat);
        if (hitIds.length > 0) services.playHaptic('selection');
        store.dispatch(setSelection(getTapSelection(hitIds, getSelectedIds())));
      },
      toggleAt: (point, pointsPerBeat) => {
        services.playHaptic('medium');
        const hitIds = findClipIdsAt(getClips(), point, pointsPerBeat);
        // Selected clips are drawn on top, so that is the one that the user sees there.
        const clipId = hitIds.find((id) => getSelectedIds().includes(id)) ?? hitIds[0];
        if (clipId !== undefined) store.dispatch(toggleClipSelection(clipId));
      },
      selectArea: (from, to) => {
        store.dispatch(setSelection(findClipIdsInArea(getClips(), from, to)));
      },
      applyDrag: ({ part, deltaBeats, deltaLanes }) => {
        if (deltaBeats === 0 && deltaLanes === 0) return;
        store.dispatch(
          part === 'body' ? moveSelection(deltaBeats, deltaLanes) : trimSelection(part, deltaBeats),
        );
      },
    };
  }, [services, store]);
}
