import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** The moment at which the app last came to the foreground, which keeps "Today" current. */
export function useForegroundDate(): Date {
  const services = useServices();
  const [date, setDate] = useState(() => new Date());

  useEffect(
    () =>
      services.subscribeToForeground((isForeground) => {
        if (isForeground) setDate(new Date());
      }),
    [services],
  );

  return date;
}
