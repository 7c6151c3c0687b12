import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { locate, type LocationResult } from '@/lib/location';
import { cache } from '@/lib/storage';
import { useMe } from '@/store/session';
import type { Place } from './describe';

export type SearchArea = {
  centre: Place | undefined;
  /** Why the device gave no position. */
  problem: 'denied' | 'unavailable' | undefined;
  choose: (place: Place, kind?: 'city' | 'device') => void;
};

/** Courts looks around the place just chosen, else around the device, else around the town chosen last time. */
export function useSearchArea(): SearchArea {
  const { t } = useTranslation('venues');
  const userId = useMe().id;
  const [chosen, setChosen] = useState<Place>();
  const [located, setLocated] = useState<LocationResult>();
  const [lastCity, setLastCity] = useState<Place | null>();

  useEffect(() => {
    void locate().then(setLocated);
    void cache.read<Place>(userId, 'city').then(setLastCity);
  }, [userId]);

  const here = typeof located === 'object' ? { ...located, name: t('location.here') } : undefined;
  return {
    centre: chosen ?? here ?? lastCity ?? undefined,
    problem: typeof located === 'string' ? located : undefined,
    choose(place, kind = 'city') {
      setChosen(place);
      if (kind === 'city') void cache.write(userId, 'city', place);
    },
  };
}
