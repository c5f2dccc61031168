import {
  enterText,
  finishBeforeBeat,
  releaseDrag,
  type ScreenState,
  scrollToHeading,
  startDrag,
  tapButton,
  tapClip,
  tapControl,
  tapMenuItem,
  waitForBar,
  waitForLabel,
  waitForText,
} from './steps';

const DEMO_LIST = '/?library=demo';
const DEMO_SONG = '/song/porch-groove';
const EMPTY_SONG = '/song/empty';
const FULL_SONG = '/song/full';
const LONG_NAME = 'Wednesday Morning Warm-Up With Every Instrument in the House';
const GUITAR_CLIP = 'Clip on Guitar';

const record = tapButton('Record');
const finishRecording = tapButton('Finish recording');
const search = tapButton('Search');
const newSong = tapButton('New Song');
const selectGuitar = tapClip(GUITAR_CLIP);
const openMixdown = tapMenuItem('Song options', 'Mix down & share');
const share = tapButton('Share');
const calibrate = [tapButton('Calibrate'), tapButton('Start')];

export const STATES = {
  'list-loading': ['/?library=large&slow=loading', waitForLabel('Loading songs')],
  'list-empty': ['/?library=empty'],
  'list-songs': [DEMO_LIST],
  'list-playing': ['/', tapButton('Play Porch Groove')],
  'list-large-text': ['/?textScale=2'],
  'list-search': ['/', search, enterText('Search songs', 'ho')],
  'list-search-no-results': ['/', search, enterText('Search songs', 'bolero')],
  'list-menu': ['/', tapButton(`Options for ${LONG_NAME}`)],
  'list-rename': ['/', tapMenuItem(`Options for ${LONG_NAME}`, 'Rename')],
  'list-delete': ['/', tapMenuItem(`Options for ${LONG_NAME}`, 'Delete')],
  'list-delete-large-text': ['/?textScale=2', tapMenuItem(`Options for ${LONG_NAME}`, 'Delete')],
  'list-damaged': [`${DEMO_LIST}&damage=song,newer-song`],
  'list-recovered': [`${DEMO_LIST}&damage=recording`, waitForText(/^Recovered a recording/)],
  'list-backup': [
    `${DEMO_LIST}&slow=render`,
    tapMenuItem('Options for Porch Groove', 'Export Backup'),
  ],

  'new-song': [DEMO_LIST, newSong],
  'new-song-typing': [DEMO_LIST, newSong, enterText('Name', LONG_NAME)],
  'new-song-invalid': [DEMO_LIST, newSong, enterText('Name', ''), enterText('Tempo', '300')],
  'new-song-slowest': [DEMO_LIST, newSong, enterText('Tempo', '40')],
  'new-song-fastest': [DEMO_LIST, newSong, enterText('Tempo', '240')],
  'new-song-large-text': [`${DEMO_LIST}&textScale=2`, newSong],

  'editor-empty': [EMPTY_SONG],
  'editor-count-in': [
    EMPTY_SONG,
    tapControl('switch', 'Count-in'),
    record,
    waitForText('Get ready'),
  ],
  'editor-awaiting-sound': [
    `${EMPTY_SONG}?input=silence`,
    tapButton('Record Setup'),
    tapControl('switch', 'Start on sound'),
    tapButton('Close'),
    record,
  ],
  'editor-first-loop': [EMPTY_SONG, record, waitForBar(3)],
  'editor-first-loop-playing': [
    EMPTY_SONG,
    record,
    waitForBar(3),
    finishRecording,
    waitForText('Tap Record to add a layer'),
  ],
  'editor-closing': [
    DEMO_LIST,
    newSong,
    enterText('Tempo', '40'),
    tapButton('Create'),
    record,
    finishBeforeBeat,
  ],
  'editor-overdub': [DEMO_SONG, record, waitForBar(3)],
  'editor-linear': [
    EMPTY_SONG,
    tapButton('Record Setup'),
    tapControl('radio', 'Linear'),
    tapButton('Close'),
    record,
    waitForBar(3),
  ],
  'editor-playing': [DEMO_SONG, tapButton('Play'), waitForBar(2)],
  'editor-long-song': ['/song/waltz-idea'],
  'editor-clipping': [`${EMPTY_SONG}?input=clipping`, record, waitForBar(2)],
  'editor-mute-solo': [FULL_SONG],
  'editor-large-text': [`${FULL_SONG}?textScale=1.2`],
  'editor-overlap': ['/song/overlap'],
  'editor-missing-audio': [`${DEMO_SONG}?damage=audio`],
  'editor-one-selected': [DEMO_SONG, selectGuitar],
  'editor-all-selected': [DEMO_SONG, tapMenuItem('Song options', 'Select All')],
  'editor-trimming': [DEMO_SONG, selectGuitar, startDrag(GUITAR_CLIP, 0.99, -60)],
  'editor-pending-loop': [
    DEMO_SONG,
    tapButton('Play'),
    startDrag('Loop start', 0.5, 60),
    releaseDrag,
  ],
  'editor-new-section': [DEMO_SONG, tapButton('Next Section')],
  'editor-tracks-full': [FULL_SONG, record],
  'editor-track-names': [DEMO_SONG, tapControl('switch', 'Rename tracks')],
  'editor-not-found': ['/song/unknown'],

  'sheet-song-options': [DEMO_SONG, tapButton('Song options')],
  'sheet-record-setup': [EMPTY_SONG, tapButton('Record Setup')],
  'sheet-record-setup-large-text': [`${EMPTY_SONG}?textScale=2`, tapButton('Record Setup')],
  'sheet-import': [DEMO_SONG, tapButton('Import')],
  'sheet-clip-actions': [DEMO_SONG, selectGuitar, tapButton('More')],
  'sheet-duplicate': [DEMO_SONG, selectGuitar, tapButton('Duplicate')],
  'sheet-trim': [DEMO_SONG, selectGuitar, tapMenuItem('More', 'Trim')],
  'sheet-gain': [DEMO_SONG, selectGuitar, tapMenuItem('More', 'Clip Gain')],
  'sheet-merge': [
    DEMO_SONG,
    tapButton('Merge'),
    tapControl('checkbox', 'Drums'),
    tapControl('checkbox', 'Guitar'),
  ],
  'sheet-copy-to-song': [DEMO_SONG, selectGuitar, tapMenuItem('More', 'Copy to song…')],
  'sheet-copy-to-song-none': [
    '/?library=empty',
    newSong,
    tapButton('Create'),
    record,
    waitForBar(2),
    tapButton('Stop'),
    tapClip('Clip on Track 1'),
    tapMenuItem('More', 'Copy to song…'),
  ],
  'sheet-mixdown': [DEMO_SONG, openMixdown],
  'sheet-mixdown-notes': [FULL_SONG, openMixdown],
  'sheet-mixdown-large-text': [`${FULL_SONG}?textScale=2`, openMixdown],
  'sheet-mixdown-progress': [
    `${DEMO_SONG}?slow=render`,
    openMixdown,
    share,
    waitForText(/^[3-8]\d%$/),
  ],
  'sheet-mixdown-failed': [
    `${DEMO_SONG}?fail=render`,
    openMixdown,
    share,
    waitForText(/^Mixdown failed/),
  ],
  'sheet-rename-track': [
    DEMO_SONG,
    tapControl('switch', 'Rename tracks'),
    tapButton('Rename Guitar'),
  ],

  'problem-microphone': [`${EMPTY_SONG}?permission=denied`, record],
  'problem-storage': [`${EMPTY_SONG}?fail=storage`, record],
  'problem-audio': [`${DEMO_SONG}?fail=audio`, waitForText('Audio unavailable')],
  'problem-speaker': [`${EMPTY_SONG}?route=speaker`, waitForText('Headphones advised')],
  'problem-bluetooth': [`${DEMO_SONG}?route=bluetooth`, waitForText('Keep layers in time')],
  'problem-crash': ['/settings?fail=crash'],
  'problem-unknown-link': ['/unknown'],

  'toast-mixdown-done': [
    DEMO_SONG,
    openMixdown,
    tapButton('Copy Audio'),
    waitForText(/^Audio copied/),
  ],
  'toast-unplugged': [
    `${DEMO_SONG}?interrupt=unplug`,
    record,
    waitForText(/^Headphones unplugged/),
  ],
  'toast-call': [`${DEMO_SONG}?interrupt=call`, record, waitForText(/^Recording stopped/)],
  'toast-no-audio': [
    DEMO_SONG,
    tapMenuItem('Import', 'Paste from other app'),
    waitForText('Clipboard has no audio'),
  ],
  'toast-no-sharing': [
    `${DEMO_SONG}?fail=sharing`,
    openMixdown,
    share,
    waitForText(/^Sharing isn’t/),
  ],
  'toast-save-failed': [
    `${DEMO_SONG}?fail=write`,
    tapControl('switch', 'Mute Drums'),
    waitForText(/^Couldn’t save/),
  ],

  settings: ['/settings'],
  'settings-end': ['/settings', scrollToHeading('About')],
  'settings-large-text': ['/settings?textScale=2'],
  'settings-inter-app-unavailable': ['/settings', scrollToHeading('Headphones')],
  'settings-inter-app-available': ['/settings?interApp=available', scrollToHeading('Headphones')],
  'settings-inter-app-connected': ['/settings?interApp=host', scrollToHeading('Headphones')],
  'calibration-ready': ['/settings', tapButton('Calibrate')],
  'calibration-measuring': ['/settings?input=loopback', ...calibrate],
  'calibration-result': ['/settings?input=loopback', ...calibrate, waitForText(/round trip$/)],
  'calibration-failed': ['/settings?input=silence', ...calibrate, waitForText(/was not heard/)],
} satisfies Record<string, ScreenState>;
