import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Song } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';
import { useAppDispatch } from '@/store/hooks';

import { describeClip } from '../descriptions';
import type { LayeredClip } from '../geometry/clipBoxes';
import type { ClipDrag } from '../geometry/dragPreviews';
import type { DrawnRange } from '../geometry/drawnRange';
import type { Viewport } from '../viewport/viewport';
import { runClipAction } from './clipAccessibility';
import { getClipProps } from './clipProps';
import { ClipView, DRAGGED_OPACITY } from './ClipView';
import { LaneWaveform } from './LaneWaveform';
import { useDraggedPart } from './useDraggedPart';

interface ClipLayerProps {
  song: Song;
  clips: readonly LayeredClip[];
  selectedIds: ReadonlySet<string>;
  clipDrag: SharedValue<ClipDrag | null>;
  range: DrawnRange;
  viewport: Viewport;
}

export const ClipLayer = memo(function ClipLayer(props: ClipLayerProps): ReactElement {
  const { song, clips, selectedIds, range, viewport } = props;
  const isDraggingSelection = useDraggedPart(props.clipDrag) !== null;
  const dispatch = useAppDispatch();
  const handleAction = useCallback(
    (clipId: string, actionName: string) => dispatch(runClipAction(clipId, actionName)),
    [dispatch],
  );
  const beatsPerBar = getBeatsPerBar(song.timeSignature);

  const isDragged = ({ clip }: LayeredClip): boolean =>
    isDraggingSelection && selectedIds.has(clip.id);
  const renderWaveforms = (shownClips: LayeredClip[]): ReactElement[] =>
    song.tracks.map((track) => (
      <LaneWaveform
        key={track.id}
        song={song}
        track={track}
        clips={shownClips.filter((layered) => layered.laneIndex === track.index)}
        range={range}
        laneHeight={viewport.laneHeight}
      />
    ));

  return (
    <>
      {clips.map((layered) => (
        <ClipView
          key={layered.clip.id}
          {...getClipProps(layered, song, range, viewport)}
          accessibleName={describeClip(song.tracks[layered.laneIndex].name, layered, beatsPerBar)}
          exposedEndX={Math.min(layered.exposedEndBeat, range.endBeat) * range.pointsPerBeat}
          isSelected={selectedIds.has(layered.clip.id)}
          isDragged={isDragged(layered)}
          onAction={handleAction}
        />
      ))}
      {renderWaveforms(clips.filter((layered) => !isDragged(layered)))}
      {isDraggingSelection && (
        <View style={styles.dragged}>{renderWaveforms(clips.filter(isDragged))}</View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  dragged: { ...StyleSheet.absoluteFill, opacity: DRAGGED_OPACITY, pointerEvents: 'none' },
});
