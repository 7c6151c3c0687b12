import type { Match, MatchPlayer } from '@padel/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Icon, Row, Rows, Section, ShareLinkSheet, toast, toastError } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { useRevokeSeatLinkMutation, useSeatLinkMutation } from '@/store/seats';
import { useMe } from '@/store/session';

function SeatLinkSheet({ matchId, guest, onClose }: { matchId: string; guest: MatchPlayer; onClose: () => void }): ReactElement {
  const { t } = useTranslation('friends');
  const [getLink, link] = useSeatLinkMutation();
  const [revokeLink, revoking] = useRevokeSeatLinkMutation();
  const slot = String(guest.slot);
  useEffect(() => void getLink({ params: { id: matchId, slot } }), [getLink, matchId, slot]);

  const revoke = async (): Promise<void> => {
    await revokeLink({ params: { id: matchId, slot } }).unwrap();
    onClose();
    toast(t('seat.revoked'));
  };
  return (
    <ShareLinkSheet
      visible
      onClose={onClose}
      title={t('seat.linkTitle', { name: guest.name })}
      subtitle={t('seat.linkHint')}
      message={t('seat.message')}
      url={link.data?.url}
      error={link.error && errorText(link.error)}
    >
      {link.data && (
        <Button
          small
          variant="text"
          color="coral"
          label={t('seat.revoke')}
          loading={revoking.isLoading}
          onPress={() => void revoke().catch(toastError)}
        />
      )}
    </ShareLinkSheet>
  );
}

/** Lets a match's owner hand each guest the link to their seat. The sheet closes by itself once the seat is claimed. */
export function SeatInvites({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('friends');
  const me = useMe();
  const [openSlot, setOpenSlot] = useState<number | null>(null);
  const guests = match.players.filter(({ userId, deleted, disputed }) => !userId && !deleted && !disputed);
  const open = guests.find(({ slot }) => slot === openSlot);
  if (match.ownerId !== me.id || guests.length === 0) return null;

  return (
    <Section title={t('seat.guests')}>
      <Rows>
        {guests.map(({ slot, name }) => (
          <Row
            key={slot}
            leading={<Avatar name={name} ring="line" />}
            label={t('seat.invite', { name })}
            detail={t('seat.inviteHint')}
            trailing={<Icon name="qr-code-outline" color="green" />}
            onPress={() => setOpenSlot(slot)}
          />
        ))}
      </Rows>
      {open && <SeatLinkSheet matchId={match.id} guest={open} onClose={() => setOpenSlot(null)} />}
    </Section>
  );
}
