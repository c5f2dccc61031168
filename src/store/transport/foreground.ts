import type { AppThunk } from '../types';

/** Calls `callback` now or, if the app is in the background, when it returns. */
export function runInForeground(callback: () => void): AppThunk {
  return (_dispatch, getState, { services }) => {
    if (getState().transport.isForeground) return callback();
    const unsubscribe = services.subscribeToForeground((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      callback();
    });
  };
}

export function waitForForeground(): AppThunk<Promise<void>> {
  return (dispatch) => new Promise((resolve) => dispatch(runInForeground(resolve)));
}
