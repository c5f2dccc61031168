// Operates and reads the timeline of an app from `renderApp`. Positions are beats and lane indexes.

import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { ClipLayer } from '@/screens/editor/timeline/clips/ClipLayer';
import { MIN_LANE_HEIGHT } from '@/screens/editor/timeline/geometry/dimensions';
import { REFERENCE_POINTS_PER_BEAT } from '@/screens/editor/timeline/viewport/ScrolledLayer';

/** Gives lanes of exactly MIN_LANE_HEIGHT. */
const TIMELINE_LAYOUT = { x: 0, y: 0, width: 393, height: 504 };
/** Longer than any animation of the view. */
const SETTLE_MS = 400;
const FRAME_MS = 50;

/** The timeline is empty until it has a size. Call this once the editor is on screen. */
export async function layOutTimeline(app) {
  await app.perform(() =>
    fireEvent(screen.getByTestId('timeline'), 'layout', {
      nativeEvent: { layout: TIMELINE_LAYOUT },
    }),
  );
  await app.advance(FRAME_MS);
}

/** The scroll position and the zoom, as the ruler shows them. */
export function getView() {
  const layer = within(screen.getByLabelText('Playhead')).getByTestId('scrolled-layer');
  const [{ translateX }, { scaleX }] = getAnimatedStyle(layer).transform;
  const pointsPerBeat = scaleX * REFERENCE_POINTS_PER_BEAT;
  return { scrollBeat: -translateX / pointsPerBeat, pointsPerBeat };
}

/** Lets the view finish an animation. The transport runs on meanwhile. */
export function waitForView(app) {
  return app.advance(SETTLE_MS);
}

function getPoint({ beat, lane = 0 }) {
  const { scrollBeat, pointsPerBeat } = getView();
  return { x: (beat - scrollBeat) * pointsPerBeat, y: (lane + 0.5) * MIN_LANE_HEIGHT };
}

async function fireGesture(app, testId, events) {
  await app.perform(() => fireGestureHandler(getByGestureTestId(testId), events));
  await app.advance(FRAME_MS);
}

function fireTouch(app, testId, position) {
  const point = getPoint(position);
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return fireGesture(
    app,
    testId,
    states.map((state) => ({ ...point, state })),
  );
}

function fireDrag(app, testId, from, to, finalState = State.END) {
  const start = getPoint(from);
  const end = getPoint(to);
  const moved = {
    ...end,
    translationX: end.x - start.x,
    translationY: end.y - start.y,
    velocityX: 0,
  };
  return fireGesture(app, testId, [
    { ...start, state: State.BEGAN },
    // The platforms measure the translation from the point of activation.
    { ...moved, translationX: 0, translationY: 0, state: State.ACTIVE },
    { ...moved, state: State.ACTIVE },
    { ...moved, state: finalState },
  ]);
}

/** `position` is `{ beat, lane }`. */
export function tapLanes(app, position) {
  return fireTouch(app, 'lanes-tap', position);
}

export function longPressLanes(app, position) {
  return fireTouch(app, 'lanes-long-press', position);
}

/** Scrolls, selects an area, moves or trims, depending on what is at `from` and on the direction. */
export function dragLanes(app, from, to, finalState?) {
  return fireDrag(app, 'lanes-pan', from, to, finalState);
}

/** Drags the loop handle or the part of the loop bar that is at `fromBeat`. */
export function dragLoop(app, fromBeat, toBeat, finalState?) {
  return fireDrag(app, 'loop-pan', { beat: fromBeat }, { beat: toBeat }, finalState);
}

export function tapRuler(app, beat) {
  return fireTouch(app, 'ruler-tap', { beat });
}

export function performAccessibilityAction(app, label, actionName) {
  return app.perform(() =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** The bars under `element`, in the coordinates of the parent of their SVG. */
function listBars(element) {
  return element.findAllByType(Svg).flatMap((svg) => {
    const { left, top } = StyleSheet.flatten(svg.props.style);
    const path = within(svg).getByTestId('waveform-bars', { includeHiddenElements: true });
    return [...path.props.d.matchAll(/M([\d.]+) ([\d.]+)v([\d.]+)/g)].map(([, x, y, length]) => ({
      x: left + Number(x),
      y: top + Number(y),
      length: Number(length),
    }));
  });
}

/** The drawn length in points of each waveform bar of the clip with `label`, left to right. */
export function getBarHeights(label) {
  const clip = screen.getByLabelText(label);
  const { left, top, width, height } = StyleSheet.flatten(clip.props.style);
  // A recording contains its waveform. That of a finished clip is drawn over it, with its lane's.
  const ownBars = listBars(clip);
  const laneBars = listBars(screen.UNSAFE_getByType(ClipLayer.type)).filter(
    ({ x, y }) => x > left && x < left + width && y > top && y < top + height,
  );
  return (ownBars.length > 0 ? ownBars : laneBars)
    .sort((first, second) => first.x - second.x)
    .map((bar) => bar.length);
}

/** The beats at which the grid draws bar lines, and those of the fainter lines between them. */
export function getGridBeats() {
  const { pointsPerBeat } = getView();
  const getBeats = (testId) =>
    screen
      .queryAllByTestId(testId)
      .map((line) => Math.round(StyleSheet.flatten(line.props.style).left / pointsPerBeat));
  return { barLineBeats: getBeats('bar-line'), beatLineBeats: getBeats('beat-line') };
}
