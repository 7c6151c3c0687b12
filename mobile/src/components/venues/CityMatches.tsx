import type { ReactElement } from 'react';
import { QueryView, Rows } from '@/components/ui';
import { useCitiesQuery } from '@/store/venues';
import { CityRow } from './CityRow';
import type { Place } from './describe';

/** The towns that fit a search, or the largest of the player's country while there is none. */
export function CityMatches({ q, onPick }: { q: string; onPick: (place: Place) => void }): ReactElement {
  const cities = useCitiesQuery({ query: { q } });
  return (
    <QueryView compact query={cities}>
      {({ items }) =>
        items.length > 0 && (
          <Rows>
            {items.slice(0, q ? 3 : 5).map((city) => (
              <CityRow key={city.id} city={city} onPick={onPick} />
            ))}
          </Rows>
        )
      }
    </QueryView>
  );
}
