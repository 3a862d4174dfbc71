import { destination } from '@team-gantt/core/api/notifications';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { goTo } from '@/data/destinations';

/** Where a widget's link arrives. It makes way for the tabs, and once it has gone, opens what the link names. */
export function OpenLink() {
  const params = useLocalSearchParams();
  const [place] = useState(() => destination.safeParse(params).data);
  useEffect(() => {
    router.dismissTo('/');
    // The router still counts this page while it unmounts.
    return () => {
      if (place) setTimeout(() => void goTo(place));
    };
  }, [place]);
  return null;
}
