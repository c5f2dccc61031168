import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { handlePedalKey } from '@/store/transport/pedalKeys';

export function usePedalKeys(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const services = useServices();

  useEffect(() => {
    if (!isEnabled) return;
    return services.subscribeToPedalKeys((event) => void dispatch(handlePedalKey(event)));
  }, [dispatch, services, isEnabled]);
}
