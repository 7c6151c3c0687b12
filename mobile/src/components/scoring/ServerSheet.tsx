import { sideOf, type Pairing, type Slot } from '@padel/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Row, Rows, Sheet } from '@/components/ui';
import type { Named } from './format';

type Props = {
  players: readonly (Named & { avatarUrl?: string | null })[];
  pairing: Pairing;
  server: Slot;
  onPick: (slot: Slot) => void;
  onClose: () => void;
};

export function ServerSheet({ players, pairing, server, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('scoring');
  const inTeams = [...pairing.A, ...pairing.B].flatMap((slot) => players.filter((player) => player.slot === slot));
  return (
    <Sheet visible title={t('scorer.whoServes')} subtitle={t('scorer.whoServesHint')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('scorer.whoServes')}>
        <Rows>
          {inTeams.map(({ slot, name, avatarUrl }) => (
            <Row
              key={slot}
              role="radio"
              label={name}
              leading={<Avatar name={name} url={avatarUrl} size={36} ring={sideOf(pairing, slot) === 'A' ? 'green' : 'lime'} />}
              checked={slot === server}
              onPress={() => {
                if (slot !== server) onPick(slot);
                onClose();
              }}
            />
          ))}
        </Rows>
      </View>
    </Sheet>
  );
}
