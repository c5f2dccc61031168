import { MICROPHONE_SOURCE_ID } from '@/audio/device/AudioDevice';

import { updateSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { requestPermission } from './microphone';
import { selectEngineStatus } from './transportSelectors';
import { resetCalibration, setCalibration } from './transportSlice';

/** Stores the round trip of the current route; null returns to the reported figure. */
function storeRoundTrip(roundTripMs: number | null): AppThunk {
  return (dispatch, getState) => {
    const routeId = selectEngineStatus(getState()).route.id;
    const measuredRoundTripMsByRouteId = { ...getState().settings.measuredRoundTripMsByRouteId };
    if (roundTripMs === null) delete measuredRoundTripMsByRouteId[routeId];
    else measuredRoundTripMsByRouteId[routeId] = roundTripMs;
    dispatch(updateSettings({ measuredRoundTripMsByRouteId }));
  };
}

/** Stops the transport and measures the current route. A failure changes no setting. */
export function calibrateLatency(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { engine }) => {
    const isMeasuring = (): boolean => getState().transport.calibration.state === 'measuring';
    if (isMeasuring()) return;
    engine.stop();
    engine.finishCaptureNow();
    dispatch(setCalibration({ state: 'measuring' }));
    if (!(await dispatch(requestPermission()))) {
      dispatch(setCalibration({ state: 'failed', reason: 'microphoneDenied' }));
      return;
    }
    const { inputSourceId } = engine.session;
    await engine.session.selectInputSource(MICROPHONE_SOURCE_ID);
    const result = isMeasuring() ? await engine.calibrateLatency() : null;
    if (result?.state === 'measured') dispatch(storeRoundTrip(result.roundTripMs));
    dispatch(result ? setCalibration(result) : resetCalibration());
    await engine.session.selectInputSource(inputSourceId);
  };
}

export function clearCalibration(): AppThunk {
  return (dispatch) => {
    dispatch(storeRoundTrip(null));
    dispatch(resetCalibration());
  };
}
