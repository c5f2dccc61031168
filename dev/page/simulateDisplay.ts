import type { PreviewOptions } from '../previewOptions';

/** In points. */
const INSETS: Record<PreviewOptions['insets'], { top: number; side: number; bottom: number }> = {
  none: { top: 0, side: 0, bottom: 0 },
  portrait: { top: 59, side: 0, bottom: 34 },
  landscape: { top: 0, side: 59, bottom: 21 },
  tablet: { top: 24, side: 0, bottom: 20 },
};

/** Applies the safe-area insets and the text scale. The rules are in public/preview.css. */
export function simulateDisplay({ insets, textScale }: PreviewOptions): void {
  const { style } = document.documentElement;
  for (const [edge, size] of Object.entries(INSETS[insets])) {
    style.setProperty(`--inset-${edge}`, `${size}px`);
  }
  style.setProperty('text-size-adjust', `${textScale * 100}%`);
  if (insets === 'none') return;
  for (const className of ['status-bar', 'home-indicator']) {
    document.body.append(
      Object.assign(document.createElement('div'), { className, ariaHidden: 'true' }),
    );
  }
}
