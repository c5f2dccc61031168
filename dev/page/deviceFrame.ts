import type { PreviewOptions } from '../previewOptions';

type FrameName = NonNullable<PreviewOptions['frame']>;

const DEVICES = {
  phone: { label: 'Phone', width: 393, height: 852, insets: 'portrait' },
  small: { label: 'Small phone', width: 360, height: 640, insets: 'tablet' },
  landscape: { label: 'Landscape', width: 852, height: 393, insets: 'landscape' },
  tablet: { label: 'Tablet', width: 1024, height: 768, insets: 'tablet' },
};

const FRAME_MARGIN = 48;

const LIBRARY_LABELS = { '': 'My songs', demo: 'Demo songs', large: '500 songs' };

/** A wide window with a mouse shows the app in a phone frame unless `frame` says otherwise. */
export function getFrameName(options: PreviewOptions): FrameName {
  const isDesktop = matchMedia('(pointer: fine) and (min-width: 700px)').matches;
  return options.frame ?? (isDesktop && window === window.top ? 'phone' : 'off');
}

/** Replaces the page with the app in an iframe, which gives it a viewport of the device's size. */
export function showDeviceFrame(frameName: keyof typeof DEVICES): void {
  const device = DEVICES[frameName];
  const query = new URLSearchParams(location.search);
  const iframe = Object.assign(document.createElement('iframe'), {
    title: 'Riffspool',
    width: device.width,
    height: device.height,
    src: createUrl({ frame: 'off', insets: query.get('insets') ?? device.insets }),
  });
  iframe.addEventListener('load', () => iframe.focus());
  const fitToWindow = (): void => {
    iframe.style.scale = String(Math.min(1, innerHeight / (device.height + FRAME_MARGIN)));
  };
  fitToWindow();
  window.addEventListener('resize', fitToWindow);

  const navigation = document.createElement('nav');
  navigation.append(
    createHeading('Device'),
    ...Object.entries(DEVICES).map(([frame, { label }]) =>
      createLink(label, createUrl({ frame }), frame === frameName),
    ),
    createHeading('Library'),
    ...Object.entries(LIBRARY_LABELS).map(([library, label]) =>
      createLink(label, createUrl({ library }, '/'), library === (query.get('library') ?? '')),
    ),
  );

  const page = Object.assign(document.createElement('main'), { className: 'device-page' });
  page.append(iframe, navigation);
  document.getElementById('root')?.append(page);
}

/** The current URL with changed parameters. An empty value removes its parameter. */
function createUrl(parameters: Record<string, string>, pathname = location.pathname): string {
  const url = new URL(pathname + location.search, location.origin);
  for (const [name, value] of Object.entries(parameters)) {
    if (value === '') url.searchParams.delete(name);
    else url.searchParams.set(name, value);
  }
  return url.href;
}

function createHeading(textContent: string): HTMLElement {
  return Object.assign(document.createElement('h2'), { textContent });
}

function createLink(textContent: string, href: string, isCurrent: boolean): HTMLElement {
  return Object.assign(document.createElement('a'), {
    textContent,
    href,
    ariaCurrent: String(isCurrent),
  });
}
