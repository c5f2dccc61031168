import { dismissNotice, noticeReducer, selectCurrentNotice, showNotice } from './noticeSlice';

function createQueue(...requests) {
  return requests.map((request) => showNotice(request)).reduce(noticeReducer, []);
}

test('notices are shown in order', () => {
  const queue = createQueue({ message: 'First' }, { message: 'Second' });
  const notices = noticeReducer(queue, dismissNotice(selectCurrentNotice({ notices: queue }).id));
  expect(selectCurrentNotice({ notices }).message).toBe('Second');
});

test('a repeated message is queued once', () => {
  expect(createQueue({ message: 'Same' }, { message: 'Same' })).toHaveLength(1);
});

test('a notice replaces the one with its topic, and no other', () => {
  const queue = createQueue(
    { message: 'Undid trim', topic: 'history' },
    { message: 'Mixdown failed' },
    { message: 'Undid cut', topic: 'history' },
  );
  expect(queue.map((notice) => notice.message)).toEqual(['Undid cut', 'Mixdown failed']);
});
