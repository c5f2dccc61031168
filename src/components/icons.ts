import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** The SF Symbol and the Material Symbol of each icon. */
export const SYMBOL_ICONS = {
  add: ['plus', 'add'],
  apps: ['square.grid.2x2', 'apps'],
  back: ['chevron.left', 'chevron_left'],
  backup: ['archivebox', 'archive'],
  bluetooth: ['antenna.radiowaves.left.and.right', 'bluetooth'],
  bounce: ['arrow.right.and.line.vertical.and.arrow.left', 'cell_merge'],
  check: ['checkmark', 'check'],
  chevronRight: ['chevron.right', 'chevron_right'],
  close: ['xmark', 'close'],
  copy: ['doc.on.doc', 'content_copy'],
  copyToSong: ['music.note.list', 'queue_music'],
  countIn: ['stopwatch', 'timer'],
  cut: ['scissors', 'content_cut'],
  delete: ['trash', 'delete'],
  duplicate: ['plus.square.on.square', 'library_add'],
  error: ['exclamationmark.circle', 'error'],
  file: ['doc', 'audio_file'],
  gain: ['speaker.wave.2', 'volume_up'],
  headphones: ['headphones', 'headphones'],
  import: ['square.and.arrow.down', 'download'],
  info: ['info.circle', 'info'],
  keepLast: ['clock.arrow.circlepath', 'history'],
  loop: ['repeat', 'repeat'],
  merge: ['arrow.triangle.merge', 'merge'],
  microphone: ['mic', 'mic'],
  microphoneOff: ['mic.slash', 'mic_off'],
  nextSection: ['forward.end', 'skip_next'],
  paste: ['doc.on.clipboard', 'content_paste'],
  previousSection: ['backward.end', 'skip_previous'],
  recordSetup: ['slider.horizontal.3', 'tune'],
  redo: ['arrow.uturn.forward', 'redo'],
  remove: ['minus', 'remove'],
  rename: ['pencil', 'edit'],
  reset: ['arrow.counterclockwise', 'refresh'],
  reverse: ['arrow.left.arrow.right', 'swap_horiz'],
  search: ['magnifyingglass', 'search'],
  selectAll: ['checkmark.circle', 'select_all'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'share'],
  speaker: ['speaker.wave.2', 'volume_up'],
  split: ['square.split.2x1', 'vertical_split'],
  storage: ['internaldrive', 'hard_drive'],
  success: ['checkmark.circle', 'check_circle'],
  trim: ['timeline.selection', 'width'],
  undo: ['arrow.uturn.backward', 'undo'],
  warning: ['exclamationmark.triangle', 'warning'],
  waveform: ['waveform', 'graphic_eq'],
} as const satisfies Record<string, [SFSymbol, AndroidSymbol]>;

/** Paths in a 24 x 24 box, for the shapes that Android's outline symbol font lacks. */
export const PATH_ICONS = {
  play: { isFilled: true, path: 'M7.5 5v14l11.5-7z' },
  stop: {
    isFilled: true,
    path: 'M7 5.5h10q1.5 0 1.5 1.5v10q0 1.5-1.5 1.5H7q-1.5 0-1.5-1.5V7q0-1.5 1.5-1.5z',
  },
  record: { isFilled: true, path: 'M12 5a7 7 0 1 0 0 14a7 7 0 1 0 0-14z' },
  metronome: { isFilled: false, path: 'M10 3.5h4l5 17H5zM12 16l7-10M6.5 16h11' },
  more: {
    isFilled: true,
    path: 'M5.5 11a1 1 0 1 0 0 2a1 1 0 1 0 0-2zM12 11a1 1 0 1 0 0 2a1 1 0 1 0 0-2zM18.5 11a1 1 0 1 0 0 2a1 1 0 1 0 0-2z',
  },
} as const;

export type IconName = keyof typeof SYMBOL_ICONS | keyof typeof PATH_ICONS;
