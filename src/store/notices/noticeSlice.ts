import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface Notice {
  id: string;
  message: string;
  tone: 'info' | 'success' | 'error';
  /** A notice replaces a queued one with the same topic. The default topic is the message. */
  topic: string;
}

type NoticeRequest = Pick<Notice, 'message'> & Partial<Pick<Notice, 'tone' | 'topic'>>;

const initialState: Notice[] = [];

const noticeSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    showNotice: {
      prepare: ({ message, tone = 'info', topic = message }: NoticeRequest) => ({
        payload: { id: nanoid(), message, tone, topic },
      }),
      reducer(queue, { payload: notice }: PayloadAction<Notice>) {
        const index = queue.findIndex(({ topic }) => topic === notice.topic);
        if (index === -1) queue.push(notice);
        else queue[index] = notice;
      },
    },
    dismissNotice: (queue, action: PayloadAction<string>) =>
      queue.filter(({ id }) => id !== action.payload),
  },
});

export const { showNotice, dismissNotice } = noticeSlice.actions;
export const noticeReducer = noticeSlice.reducer;

export function selectCurrentNotice(state: { notices: Notice[] }): Notice | null {
  return state.notices[0] ?? null;
}
