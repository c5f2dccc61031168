import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;
export const RADIUS = { clip: 4, pill: 10, tool: 12, sheet: 20 } as const;
export const DURATION_MS = { fast: 180, normal: 260 } as const;
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Widest column of text or controls on a tablet or in landscape. */
export const MAX_CONTENT_WIDTH = 560;

export const TYPE = {
  largeTitle: { fontSize: 34, fontWeight: '700' },
  position: { fontSize: 36, fontWeight: '300' },
  title: { fontSize: 20, fontWeight: '600' },
  headline: { fontSize: 17, fontWeight: '600' },
  row: { fontSize: 17, fontWeight: '500' },
  control: { fontSize: 17 },
  body: { fontSize: 15, lineHeight: 21 },
  subtitle: { fontSize: 14, lineHeight: 19 },
  footnote: { fontSize: 13, lineHeight: 18 },
  pill: { fontSize: 14, fontWeight: '500' },
  toolLabel: { fontSize: 11 },
  ruler: { fontSize: 10 },
} as const satisfies Record<string, TextStyle>;
