import type { FoundVenue } from '@padel/contract';
import type { Position } from '@padel/rules';
import { useState, type ReactElement } from 'react';
import { Card, RowDivider } from '@/components/ui';
import { VenueMap } from './VenueMap';
import { VenueRow } from './VenueRow';

type Props = { centre: Position; radiusKm: number; venues: readonly FoundVenue[]; now: number };

/** The map, with the chosen venue under it. */
export function MapPanel({ now, ...map }: Props): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selected = map.venues.find(({ id }) => id === selectedId) ?? map.venues[0];
  return (
    <Card flush>
      <VenueMap {...map} selectedId={selected?.id} onSelect={setSelectedId} />
      <RowDivider />
      {selected && <VenueRow venue={selected} now={now} />}
    </Card>
  );
}
