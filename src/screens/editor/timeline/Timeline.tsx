import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { type Song, TRACK_COUNT } from '@/song/model';
import { getBeatsPerBar, getSongEndBeat } from '@/song/timing';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import { useAppSelector } from '@/store/hooks';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { Playhead } from '../playhead/usePlayhead';
import {
  HEADER_WIDTH,
  LOOP_ROW_HEIGHT,
  MIN_LANE_HEIGHT,
  RULER_HEIGHT,
} from './geometry/dimensions';
import { createVisibleRange } from './geometry/drawnRange';
import { Ruler } from './grid/Ruler';
import { HeaderColumn } from './headers/HeaderColumn';
import { Lanes } from './Lanes';
import { LoopBar } from './loop/LoopBar';
import { useLoopDisplay } from './loop/useLoopDisplay';
import { PlayheadLine } from './PlayheadLine';
import { useFirstLoopStartBeat } from './useRecordingPreviews';
import { useDrawnRange } from './viewport/useDrawnRange';
import { useViewFollowing } from './viewport/useViewFollowing';
import { useViewport } from './viewport/useViewport';
import type { ViewportSize } from './viewport/viewport';

interface TimelineProps {
  playhead: Playhead;
  onRenameTrack: (trackId: string) => void;
  /** Fills the corner left of the ruler. */
  rulerAccessory?: ReactNode;
  /** Covers the lanes that fit whole, and lets through the touches that it does not take. */
  laneOverlay?: ReactNode;
}

function getViewportSize(layout: LayoutRectangle): ViewportSize {
  const height = layout.height - LOOP_ROW_HEIGHT - RULER_HEIGHT;
  return {
    width: layout.width - HEADER_WIDTH,
    height,
    laneHeight: Math.max(MIN_LANE_HEIGHT, height / TRACK_COUNT),
  };
}

function SongTimeline(props: TimelineProps & { song: Song; size: ViewportSize }): ReactElement {
  const { song, playhead } = props;
  const styles = useStyles();
  const lastBeat = useMemo(() => Math.max(getSongEndBeat(song), song.loopEndBeat), [song]);
  const viewport = useViewport(song, props.size, lastBeat, playhead.beat);
  const range = useDrawnRange(
    viewport,
    createVisibleRange(viewport.initialPosition, viewport.width),
  );
  const firstLoopStartBeat = useFirstLoopStartBeat();
  const loop = useLoopDisplay(song, playhead.beat, firstLoopStartBeat);
  const revealBeat = useViewFollowing(viewport, song, playhead.beat, firstLoopStartBeat);
  const cutLaneHeight = props.size.height % props.size.laneHeight;

  return (
    <>
      <View style={styles.headerColumn}>
        <HeaderColumn
          tracks={song.tracks}
          viewport={viewport}
          onRenameTrack={props.onRenameTrack}
        />
        <View style={styles.corner}>{props.rulerAccessory}</View>
      </View>
      <View style={styles.timeColumn}>
        <LoopBar
          viewport={viewport}
          loop={loop}
          beatsPerBar={getBeatsPerBar(song.timeSignature)}
          onRevealBeat={revealBeat}
        />
        <Lanes song={song} viewport={viewport} range={range} loop={loop} />
        <Ruler
          viewport={viewport}
          range={range}
          timeSignature={song.timeSignature}
          lastBeat={lastBeat}
          onRevealBeat={revealBeat}
        />
        <PlayheadLine viewport={viewport} beat={playhead.beat} />
        <View style={[styles.overlay, { marginBottom: cutLaneHeight }]}>{props.laneOverlay}</View>
      </View>
    </>
  );
}

/** The loop bar, track headers, lanes and ruler of the open song. */
export function Timeline(props: TimelineProps): ReactElement {
  const styles = useStyles();
  const song = useAppSelector(selectOpenSong);
  const [size, setSize] = useState<ViewportSize | null>(null);
  return (
    <View
      testID="timeline"
      style={styles.timeline}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width > HEADER_WIDTH) setSize(getViewportSize(layout));
      }}
    >
      <View style={styles.edges} />
      {song && size && <SongTimeline key={song.id} {...props} song={song} size={size} />}
    </View>
  );
}

const LANES_BOX = { ...StyleSheet.absoluteFill, top: LOOP_ROW_HEIGHT, bottom: RULER_HEIGHT };

const useStyles = createThemedStyles((colors) => ({
  timeline: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  headerColumn: { width: HEADER_WIDTH },
  timeColumn: { flex: 1, overflow: 'hidden' },
  corner: { height: RULER_HEIGHT, justifyContent: 'center' },
  edges: {
    ...LANES_BOX,
    marginVertical: -StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: applyAlpha(colors.text, 0.09),
  },
  overlay: { ...LANES_BOX, pointerEvents: 'box-none' },
}));
