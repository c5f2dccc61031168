:root {
  color-scheme: light dark;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#fff, #000);
}

/* A phone does not scroll to a sheet below the screen, select labels or highlight taps. */
#root {
  display: flex;
  overflow: clip;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* react-native-safe-area-context reads its insets from the padding of this element. */
body > div:empty:not([id], [class]) {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

/*
 * A phone moves a transformed view without drawing it again. Chromium does so only for an element
 * with a transform animation, so the views that move on every frame get one that never starts.
 */
[data-testid='scrolled-layer'],
[data-testid='selection-layer'],
[data-testid='sticky-title'],
[data-testid='loop-bar'],
[data-testid='loop-column'],
[data-testid='playhead'] {
  animation: composite 1s 1000000s;
}

@keyframes composite {
  to {
    transform: none;
  }
}

.status-bar,
.home-indicator,
.preview-notice {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  text-size-adjust: 100%;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  padding-left: 13%;
  overflow: hidden;
  font-size: 15px;
  font-weight: 600;
  line-height: var(--inset-top);
}

.status-bar::before {
  content: '9:41';
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
}

.preview-notice {
  inset: 4px 12px auto;
  width: fit-content;
  margin: auto;
  padding: 8px 14px;
  border-radius: 14px;
  background: #3a2f00;
  color: #ffe680;
  font-size: 13px;
  text-align: center;
}

.device-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#d9d9de, #2c2c2e);
}

.device-page iframe {
  flex: none;
  border: 8px solid #0b0b0c;
  border-radius: 44px;
  box-shadow: 0 16px 48px #0005;
}

.device-page nav {
  display: grid;
  gap: 2px;
  font-size: 14px;
}

.device-page h2 {
  margin: 16px 10px 4px;
  font-size: 12px;
  text-transform: uppercase;
}

.device-page a {
  padding: 7px 10px;
  border-radius: 8px;
  color: inherit;
  text-decoration: none;
}

.device-page a:hover,
.device-page a[aria-current='true'] {
  background: light-dark(#fff, #48484a);
}
