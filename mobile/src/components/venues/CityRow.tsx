import type { City } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { countryName } from '@/lib/countries';
import { joinFacts } from '@/lib/format';
import { placeOf, type Place } from './describe';

export function CityRow({ city, onPick }: { city: City; onPick: (place: Place) => void }): ReactElement {
  const { t, i18n } = useTranslation('venues');
  const place = placeOf(city);
  const detail = joinFacts(
    city.alias && city.name,
    city.region,
    countryName(city.country, i18n.language),
    city.population > 0 && t('city.people', { people: city.population }),
  );
  return <Row icon="business-outline" label={place.name} detail={detail} onPress={() => onPick(place)} />;
}
