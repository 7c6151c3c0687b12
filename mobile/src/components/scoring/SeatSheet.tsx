import type { Slot } from '@padel/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPicker } from '@/components/friends/PlayerPicker';
import { Row, Rows, Sheet } from '@/components/ui';
import type { SetupPlayer } from '@/store/scoring-setup';
import { clearSeat, fillSeats, seatPlayer, swapSeats } from './seats';

type Props = { slot: Slot; players: readonly SetupPlayer[]; onChange: (players: SetupPlayer[]) => void; onClose: () => void };

/** Fills an empty seat. A taken one can be given to someone else, swapped or emptied. */
export function SeatSheet({ slot, players, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation('scoring');
  const player = players.find((seated) => seated.slot === slot);
  const [picking, setPicking] = useState(!player);

  if (picking || !player) {
    const taken = players.map(({ userId }) => userId);
    return <PlayerPicker visible taken={taken} onPick={(picked) => onChange(seatPlayer(players, { ...picked, slot }))} onClose={onClose} />;
  }

  const change = (next: SetupPlayer[]): void => {
    onChange(next);
    onClose();
  };
  const others = fillSeats(players, t).filter((other) => other.slot !== slot);
  return (
    <Sheet visible title={player.name} onClose={onClose}>
      <Rows>
        <Row icon="person-outline" label={t('setup.replace')} onPress={() => setPicking(true)} />
        {others.map((other) => (
          <Row
            key={other.slot}
            icon="swap-horizontal"
            label={t('setup.swap', { name: other.name })}
            onPress={() => change(swapSeats(players, slot, other.slot))}
          />
        ))}
        <Row danger icon="close-circle-outline" label={t('setup.clear')} onPress={() => change(clearSeat(players, slot))} />
      </Rows>
    </Sheet>
  );
}
