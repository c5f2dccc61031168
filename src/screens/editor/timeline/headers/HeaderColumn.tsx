import { memo, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { isTrackAudible } from '@/song/mixing';
import type { Track } from '@/song/model';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import { LOOP_ROW_HEIGHT } from '../geometry/dimensions';
import { revealLane, type Viewport, zoomView } from '../viewport/viewport';
import { CompactButton } from './CompactButton';
import { TrackHeader } from './TrackHeader';
import { TrackNameButton } from './TrackNameButton';

const ZOOM_FACTOR = 2;
const ICON_SIZE = 17;

interface HeaderColumnProps {
  tracks: readonly Track[];
  viewport: Viewport;
  onRenameTrack: (trackId: string) => void;
}

/** The rename and zoom buttons over the track headers. Scrolling the headers scrolls the lanes. */
export const HeaderColumn = memo(function HeaderColumn(props: HeaderColumnProps): ReactElement {
  const { tracks, viewport } = props;
  const { headersRef, scrollY, laneHeight } = viewport;
  const { colors } = useTheme();
  const styles = useStyles();
  const [isRenaming, setIsRenaming] = useState(false);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  const recordingLaneIndex = useAppSelector((state) => {
    const trackId = selectEngineStatus(state).recordings.at(-1)?.trackId;
    return tracks.findIndex((track) => track.id === trackId);
  });
  useEffect(() => {
    if (recordingLaneIndex >= 0) scheduleOnUI(revealLane, viewport, recordingLaneIndex);
  }, [viewport, recordingLaneIndex]);

  return (
    <>
      <View style={styles.tools}>
        <CompactButton
          label="Rename tracks"
          isOn={isRenaming}
          backgroundColor={isRenaming ? colors.accentFill : undefined}
          onPress={() => setIsRenaming(!isRenaming)}
        >
          <Icon
            name={isRenaming ? 'check' : 'rename'}
            size={ICON_SIZE}
            color={isRenaming ? colors.onFill : colors.secondaryText}
          />
        </CompactButton>
        <CompactButton
          label="Zoom out"
          onPress={() => scheduleOnUI(zoomView, viewport, 1 / ZOOM_FACTOR)}
        >
          <Icon name="zoomOut" size={ICON_SIZE} color={colors.secondaryText} />
        </CompactButton>
        <CompactButton
          label="Zoom in"
          onPress={() => scheduleOnUI(zoomView, viewport, ZOOM_FACTOR)}
        >
          <Icon name="zoomIn" size={ICON_SIZE} color={colors.secondaryText} />
        </CompactButton>
      </View>
      <Animated.ScrollView
        ref={headersRef}
        testID="track-headers"
        onScroll={handleScroll}
        scrollEventThrottle={16}
        bounces={false}
        overScrollMode="never"
      >
        {tracks.map((track) => (
          <View key={track.id} style={[styles.header, { height: laneHeight }]}>
            {isRenaming ? (
              <TrackNameButton track={track} onPress={() => props.onRenameTrack(track.id)} />
            ) : (
              <TrackHeader track={track} isAudible={isTrackAudible(track, tracks)} />
            )}
          </View>
        ))}
      </Animated.ScrollView>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tools: { height: LOOP_ROW_HEIGHT, flexDirection: 'row', paddingLeft: 6 },
  header: {
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: applyAlpha(colors.text, 0.09),
  },
}));
