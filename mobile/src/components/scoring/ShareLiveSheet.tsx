import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeatInvites } from '@/components/friends/SeatInvites';
import { Button, ShareLinkSheet, toast, toastError } from '@/components/ui';
import { errorText } from '@/lib/errors';
import { isUnreachable } from '@/lib/http';
import { useSyncView } from '@/store/scoring';
import { useRevokeLiveMutation, useShareLiveMutation } from '@/store/scoring-live';

/** Opening it makes the match's live link, so mount it only while it shows. */
export function ShareLiveSheet({ matchId, onClose }: { matchId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('scoring');
  const { match, unsent, connection } = useSyncView(matchId);
  const [share, { data, error }] = useShareLiveMutation();
  const [revoke, revoking] = useRevokeLiveMutation();
  const url = data?.url;

  // A match that was started offline has no link until the outbox has delivered it.
  useEffect(() => {
    if (!url) void share({ params: { id: matchId } });
  }, [share, matchId, url, unsent, connection]);

  const stopSharing = (): void =>
    void revoke({ params: { id: matchId } })
      .unwrap()
      .then(() => {
        onClose();
        toast(t('share.revoked'));
      }, toastError);

  return (
    <ShareLinkSheet
      visible
      title={t('share.title')}
      subtitle={t('share.subtitle')}
      message={t('share.message')}
      url={url}
      error={error && (unsent || isUnreachable(error) ? t('share.waiting') : errorText(error))}
      onClose={onClose}
    >
      {url && <Button variant="text" color="coral" label={t('share.revoke')} loading={revoking.isLoading} onPress={stopSharing} />}
      {url && match && <SeatInvites match={match} />}
    </ShareLinkSheet>
  );
}
