import type { Tournament } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerPicker, type PickedPlayer } from '@/components/friends/PlayerPicker';
import { ConfirmSheet, ErrorNotice, IconButton, openLink, Row, Rows } from '@/components/ui';
import { useEnterTournamentMutation } from '@/store/tournaments';

export function RegisterSheet({ tournament, onClose }: { tournament: Tournament; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['tournaments', 'common']);
  const { id, url, registration } = tournament;
  const entered = registration?.partner;
  const [partner, setPartner] = useState<PickedPlayer | null>(entered ? { userId: entered.id, name: entered.displayName } : null);
  const [picking, setPicking] = useState(false);
  const [enter, { isLoading, error }] = useEnterTournamentMutation();

  const submit = async (): Promise<void> => {
    const { data } = await enter({ params: { id }, body: { partnerId: partner?.userId } });
    if (!data) return;
    onClose();
    if (url) openLink(url);
  };
  return (
    <ConfirmSheet
      visible
      title={t('entry.register')}
      message={t(url ? 'entry.explain' : 'entry.explainNoPage')}
      confirmLabel={t('common:continue')}
      loading={isLoading}
      onConfirm={() => void submit()}
      onClose={onClose}
    >
      <Rows>
        <Row
          icon="people-outline"
          label={t('entry.partner')}
          value={partner?.name ?? t('common:optional')}
          onPress={() => setPicking(true)}
          actions={partner && <IconButton plain icon="close" label={t('entry.noPartner')} onPress={() => setPartner(null)} />}
        />
      </Rows>
      <ErrorNotice error={error} />
      <PlayerPicker
        visible={picking}
        title={t('entry.partner')}
        guests={false}
        offerMe={false}
        onPick={setPartner}
        onClose={() => setPicking(false)}
      />
    </ConfirmSheet>
  );
}
