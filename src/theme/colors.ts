/**
 * `accent`, `record` and `tracks` are for graphics. Their `...Text` variants reach a contrast of
 * 4.5:1 as text, and their `...Fill` variants reach it behind `onFill` or `onTrackFill` text.
 */
export const LIGHT_COLORS = {
  background: '#FFFFFF',
  editorBackground: '#FFFFFF',
  /** The timeline's lanes. */
  lanes: '#F9F9FB',
  sheet: '#FFFFFF',
  /** Floating buttons, bars and toasts. */
  raised: '#FFFFFF',
  /** Grouped rows and waveform wells. */
  card: '#F4F4F7',
  sheetCard: '#F4F4F7',
  fill: '#E8E8ED',
  fillPressed: '#DADADF',
  separator: '#DFDFE3',
  text: '#000000',
  secondaryText: '#66666B',
  disabled: '#B4B4B9',
  accent: '#007AFF',
  accentText: '#0062D1',
  accentFill: '#0070EB',
  accentTint: '#E3EFFF',
  record: '#FF3B30',
  recordText: '#CC1A10',
  recordFill: '#E3271C',
  recordTint: '#FFEBEA',
  onFill: '#FFFFFF',
  loop: '#FFCC00',
  onLoop: '#000000',
  success: '#1F9D43',
  scrim: 'rgba(0, 0, 0, 0.4)',
  /** A `boxShadow` value. */
  shadow: '0 2px 10px rgba(0, 0, 0, 0.13)',
  tracks: ['#007AFF', '#00B8B0', '#FF9500', '#AF52DE', '#34C759', '#FF2D55', '#5856D6', '#A2845E'],
  trackFills: [
    '#0070EB',
    '#00807A',
    '#B35F00',
    '#A244D2',
    '#1E8439',
    '#E0153F',
    '#5856D6',
    '#8A6D49',
  ],
  onTrackFill: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

const DARK_TRACK_COLORS = [
  '#0A84FF',
  '#1FD1C6',
  '#FF9F0A',
  '#BF5AF2',
  '#30D158',
  '#FF375F',
  '#7D7AFF',
  '#B59469',
];

export const DARK_COLORS: Colors = {
  background: '#000000',
  editorBackground: '#1C1C1E',
  lanes: '#151517',
  sheet: '#232326',
  raised: '#2C2C2E',
  card: '#1C1C1E',
  sheetCard: '#2E2E31',
  fill: '#353538',
  fillPressed: '#48484C',
  separator: '#3D3D41',
  text: '#FFFFFF',
  secondaryText: '#A3A3AA',
  disabled: '#636368',
  accent: '#0A84FF',
  accentText: '#57A9FF',
  accentFill: '#0A70E6',
  accentTint: '#182C44',
  record: '#FF453A',
  recordText: '#FF7B73',
  recordFill: '#E0291E',
  recordTint: '#3F2120',
  onFill: '#FFFFFF',
  loop: '#FFD60A',
  onLoop: '#000000',
  success: '#30D158',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: '0 2px 10px rgba(0, 0, 0, 0.4)',
  tracks: DARK_TRACK_COLORS,
  trackFills: DARK_TRACK_COLORS,
  onTrackFill: '#000000',
};

/** `hexColor` has the form #RRGGBB; `alpha` is 0 to 1. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

/** The opaque color of `hexColor` at `alpha` over `backgroundHexColor`. Both have the form #RRGGBB. */
export function blendColors(backgroundHexColor: string, hexColor: string, alpha: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const background = parseInt(backgroundHexColor.slice(offset, offset + 2), 16);
    const foreground = parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.round(background + (foreground - background) * alpha);
  });
  return `rgb(${channels.join(', ')})`;
}
