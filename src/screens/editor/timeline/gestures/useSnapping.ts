import { useCallback } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings/settingsSlice';

interface Snapping {
  isSnapEnabled: boolean;
  playSnapHaptic: () => void;
}

export function useSnapping(): Snapping {
  const services = useServices();
  const isSnapEnabled = useAppSelector((state) => selectSettings(state).snapEnabled);
  const playSnapHaptic = useCallback(() => services.playHaptic('light'), [services]);
  return { isSnapEnabled, playSnapHaptic };
}
