import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { CLIP_HEADER_HEIGHT } from '../geometry/dimensions';
import { clampValue } from '../geometry/viewRange';
import type { Viewport } from '../viewport/viewport';

/** A narrower clip has no title. */
const MIN_TITLED_WIDTH = 44;
/** The title of a clip wider than this share of the view stays in view while the clip does. */
const MIN_STICKY_SHARE = 0.9;
/** A title leaves the view with the last this many points of its clip. */
const MIN_STICKY_TITLE_WIDTH = 100;

interface TitleTextProps {
  title: string;
  color: string;
  width: number;
}

interface ClipTitleProps extends TitleTextProps {
  left: number;
  pointsPerBeat: number;
  viewport: Viewport;
}

export function TitleText({ title, color, width }: TitleTextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.title, { color, maxWidth: width }]}
    >
      {title}
    </Text>
  );
}

function StickyTitle(props: ClipTitleProps): ReactElement {
  const { left, width, pointsPerBeat } = props;
  const { scrollBeat, isZooming } = props.viewport;
  // A zoom would move every title on every frame, so the offset is 0 while `isZooming`.
  const offset = useDerivedValue(() =>
    isZooming.get()
      ? 0
      : clampValue(scrollBeat.get() * pointsPerBeat - left, 0, width - MIN_STICKY_TITLE_WIDTH),
  );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={{ width, overflow: 'hidden' }}>
      <Animated.View testID="sticky-title" style={offsetStyle}>
        <TitleText title={props.title} color={props.color} width={props.width} />
      </Animated.View>
    </View>
  );
}

export function ClipTitle(props: ClipTitleProps): ReactElement | null {
  if (props.width < MIN_TITLED_WIDTH) return null;
  if (props.width > props.viewport.width * MIN_STICKY_SHARE) return <StickyTitle {...props} />;
  return <TitleText title={props.title} color={props.color} width={props.width} />;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 5, fontSize: 11, lineHeight: CLIP_HEADER_HEIGHT, fontWeight: '600' },
});
