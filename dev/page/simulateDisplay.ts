import type { PreviewOptions } from '../previewOptions';

/** In points. */
const INSETS: Record<PreviewOptions['insets'], { top: number; side: number; bottom: number }> = {
  none: { top: 0, side: 0, bottom: 0 },
  portrait: { top: 59, side: 0, bottom: 34 },
  landscape: { top: 0, side: 59, bottom: 21 },
  tablet: { top: 24, side: 0, bottom: 20 },
};

/**
 * Icons are glyphs of a font here; on a phone they keep their size with large text. The rule is
 * added only then, because a selector on the style attribute slows down every inline style.
 */
const ICON_SIZE_RULE = "[style*='MaterialSymbols'] { text-size-adjust: 100%; }";

/** Applies the safe-area insets and the text scale. The rules are in public/preview.css. */
export function simulateDisplay({ insets, textScale }: PreviewOptions): void {
  const { style } = document.documentElement;
  for (const [edge, size] of Object.entries(INSETS[insets])) {
    style.setProperty(`--inset-${edge}`, `${size}px`);
  }
  style.setProperty('text-size-adjust', `${textScale * 100}%`);
  if (textScale !== 1) {
    document.head.append(
      Object.assign(document.createElement('style'), { textContent: ICON_SIZE_RULE }),
    );
  }
  if (insets === 'none') return;
  for (const className of ['status-bar', 'home-indicator']) {
    document.body.append(
      Object.assign(document.createElement('div'), { className, ariaHidden: 'true' }),
    );
  }
}
