import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useSyncViews } from '@/store/scoring';
import { useFollowSetAside } from '@/store/scoring-set-aside';
import { StatusSheet } from './StatusSheet';

/** On Home: taps that were set aside and need the player, one match at a time. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  useFollowSetAside();
  const views = useSyncViews();
  const [openId, setOpenId] = useState<string>();
  const first = views.find(({ questions, parked }) => questions.length + parked.length > 0);
  const opened = views.find(({ id }) => id === openId);
  if (!first && !opened) return null;

  const asks = Boolean(first?.questions.length);
  return (
    <>
      {first && (
        <Notice
          icon="alert-circle"
          text={t(asks ? 'notice.question' : 'notice.parked')}
          action={{ label: t(asks ? 'decide' : 'notice.open'), onPress: () => setOpenId(first.id) }}
        />
      )}
      {opened && <StatusSheet view={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
