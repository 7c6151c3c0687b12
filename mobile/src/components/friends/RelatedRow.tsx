import type { RelatedUser } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui';
import { PlayerRow } from './PlayerRow';
import { useFriendship } from './useFriendship';

type Props = {
  user: RelatedUser;
  fact?: string;
  /** Does not open the profile, which a sheet would cover. */
  inert?: boolean;
};

/** A player with the next step towards friendship beside them. */
export function RelatedRow({ user, fact, inert }: Props): ReactElement {
  const { t } = useTranslation(['friends', 'common']);
  const { add, accept, decline, cancel, busy } = useFriendship(user);
  const named = { name: user.displayName };

  if (user.relation === 'self') return <PlayerRow user={user} fact={t('common:you')} />;
  if (user.relation === 'friend') return <PlayerRow user={user} fact={t('relation.friend')} />;

  const actions = {
    none: <Button small label={t('request.add')} name={t('request.addNamed', named)} disabled={busy} onPress={add} />,
    sent: (
      <Button
        small
        variant="secondary"
        label={t('common:cancel')}
        name={t('request.cancelNamed', named)}
        disabled={busy}
        onPress={cancel}
      />
    ),
    received: (
      <>
        <IconButton plain icon="close" color="muted" label={t('request.declineNamed', named)} disabled={busy} onPress={decline} />
        <Button small label={t('request.accept')} name={t('request.acceptNamed', named)} disabled={busy} onPress={accept} />
      </>
    ),
  };
  return (
    <PlayerRow
      user={user}
      fact={user.relation === 'sent' ? t('relation.sent') : fact}
      actions={actions[user.relation]}
      onPress={inert ? null : undefined}
    />
  );
}
