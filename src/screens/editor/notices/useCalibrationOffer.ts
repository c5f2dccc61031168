import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, updateSettings } from '@/store/settings/settingsSlice';
import { selectEngineStatus } from '@/store/transport/transportSelectors';

interface CalibrationOffer {
  isVisible: boolean;
  dismiss: () => void;
}

/** Offers calibration the first time that each uncalibrated Bluetooth route is the output. */
export function useCalibrationOffer(): CalibrationOffer {
  const dispatch = useAppDispatch();
  const { route, deviceState } = useAppSelector(selectEngineStatus);
  const { calibrationOfferedRouteIds, measuredRoundTripMsByRouteId } =
    useAppSelector(selectSettings);
  const [visibleRouteId, setVisibleRouteId] = useState<string | null>(null);

  const needsCalibration =
    deviceState === 'ready' &&
    route.outputKind === 'bluetooth' &&
    !Object.hasOwn(measuredRoundTripMsByRouteId, route.id);
  const isNewRoute = needsCalibration && !calibrationOfferedRouteIds.includes(route.id);
  if (isNewRoute && visibleRouteId !== route.id) setVisibleRouteId(route.id);

  useEffect(() => {
    if (!isNewRoute) return;
    dispatch(
      updateSettings({ calibrationOfferedRouteIds: [...calibrationOfferedRouteIds, route.id] }),
    );
  }, [dispatch, isNewRoute, calibrationOfferedRouteIds, route.id]);

  return {
    isVisible: needsCalibration && visibleRouteId === route.id,
    dismiss: () => setVisibleRouteId(null),
  };
}
