import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import type { Song } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';
import { useAppDispatch } from '@/store/hooks';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS } from '@/theme/tokens';

import { describeClip } from '../descriptions';
import type { LayeredClip } from '../geometry/clipBoxes';
import { getClipFrame } from '../geometry/clipFrame';
import type { DrawnRange } from '../geometry/drawnRange';
import type { Viewport } from '../viewport/viewport';
import { runClipAction } from './clipAccessibility';
import { getClipProps } from './clipProps';
import { ClipView } from './ClipView';
import { LaneWaveform } from './LaneWaveform';

interface ClipLayerProps {
  song: Song;
  clips: readonly LayeredClip[];
  selectedIds: ReadonlySet<string>;
  range: DrawnRange;
  viewport: Viewport;
}

/**
 * The clips at their positions in the song. A selected clip is dimmed and `SelectionLayer` covers it,
 * so a drag leaves a faint copy behind without a render.
 */
export const ClipLayer = memo(function ClipLayer(props: ClipLayerProps): ReactElement {
  const { song, clips, selectedIds, range, viewport } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const handleAction = useCallback(
    (clipId: string, actionName: string) => dispatch(runClipAction(clipId, actionName)),
    [dispatch],
  );
  const beatsPerBar = getBeatsPerBar(song.timeSignature);

  const renderScrim = (layered: LayeredClip): ReactElement => {
    const { left, top, width, height } = getClipFrame(
      layered,
      layered.layerIndex,
      range,
      viewport.laneHeight,
    );
    return <View key={layered.clip.id} style={[styles.scrim, { left, top, width, height }]} />;
  };

  return (
    <>
      {clips.map((layered) => (
        <ClipView
          key={layered.clip.id}
          {...getClipProps(layered, song, range, viewport)}
          accessibleName={describeClip(song.tracks[layered.laneIndex].name, layered, beatsPerBar)}
          exposedEndX={Math.min(layered.exposedEndBeat, range.endBeat) * range.pointsPerBeat}
          isSelected={selectedIds.has(layered.clip.id)}
          onAction={handleAction}
        />
      ))}
      {song.tracks.map((track) => (
        <LaneWaveform
          key={track.id}
          song={song}
          track={track}
          clips={clips.filter((layered) => layered.laneIndex === track.index)}
          range={range}
          laneHeight={viewport.laneHeight}
        />
      ))}
      {clips.filter(({ clip }) => selectedIds.has(clip.id)).map(renderScrim)}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    borderRadius: RADIUS.clip,
    backgroundColor: applyAlpha(colors.lanes, 0.65),
    pointerEvents: 'none',
  },
}));
