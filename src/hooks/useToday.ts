import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { dayOf } from '../domain/text/dates';

/** The local day, refreshed at midnight and on return to the app. */
export function useToday(): string {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refresh = () => setNow(new Date());
    const midnight = setTimeout(refresh, startOfTomorrow().getTime() - now.getTime());
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      clearTimeout(midnight);
      subscription.remove();
    };
  }, [now]);
  return dayOf(now);
}
