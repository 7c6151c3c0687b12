import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { useSyncViews } from '@/store/scoring';
import { useSyncEngine } from '@/store/scoring-engine';
import { signOut } from '@/store/session';

/** Signs out at once, unless this device holds something that the server does not. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const engine = useSyncEngine();
  const count = useSyncViews().filter(({ unsent }) => unsent).length;
  const [asking, setAsking] = useState(false);

  const leave = (keepUnsent: boolean): void => {
    setAsking(false);
    // A store that cannot be cleared must not keep the player signed in.
    void Promise.allSettled([engine.close({ keepUnsent })]).then(() => dispatch(signOut()));
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => (count ? setAsking(true) : leave(true))}
      />
      <Sheet visible={asking} title={t('signOut.title')} onClose={() => setAsking(false)}>
        <Text color="muted" center>
          {count > 0 ? t('signOut.message', { count }) : t('sheet.synced')}
        </Text>
        <Button label={t(count > 0 ? 'signOut.keep' : 'signOut.action')} onPress={() => leave(true)} />
        {count > 0 && <Button variant="danger" label={t('signOut.discard')} onPress={() => leave(false)} />}
      </Sheet>
    </>
  );
}
