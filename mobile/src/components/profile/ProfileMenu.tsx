import type { Profile } from '@padel/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, goBack, IconButton, Row, Rows, Sheet, toast, toastError } from '@/components/ui';
import { firstName } from '@/lib/format';
import { useBlockPlayerMutation, useRemoveFriendMutation } from '@/store/friends';
import { useMe } from '@/store/session';

export function ProfileMenu({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('friends');
  const me = useMe();
  const [step, setStep] = useState<'menu' | 'remove' | 'block' | null>(null);
  const [removeFriend, removing] = useRemoveFriendMutation();
  const [blockPlayer, blocking] = useBlockPlayerMutation();
  const name = firstName(profile.displayName);
  const isFriend = profile.relation === 'friend';
  const close = (): void => setStep(null);

  const startMatch = (): void => {
    close();
    router.push(`/match/new?players=${me.id},${profile.id}`);
  };
  const confirm = async (): Promise<void> => {
    await (step === 'block' ? blockPlayer : removeFriend)({ params: { userId: profile.id } }).unwrap();
    close();
    toast(t(step === 'block' ? 'profile.blocked' : 'profile.removed', { name }));
    if (step === 'block') goBack();
  };

  return (
    <>
      <IconButton onDark icon="ellipsis-horizontal" label={t('profile.more')} onPress={() => setStep('menu')} />
      <Sheet visible={step === 'menu'} title={profile.displayName} onClose={close}>
        <Rows>
          {isFriend && <Row icon="play-outline" label={t('profile.startMatch')} onPress={startMatch} />}
          {isFriend && <Row danger icon="person-remove-outline" label={t('profile.remove')} onPress={() => setStep('remove')} />}
          <Row danger icon="ban-outline" label={t('profile.block')} onPress={() => setStep('block')} />
        </Rows>
      </Sheet>
      {(step === 'remove' || step === 'block') && (
        <ConfirmSheet
          visible
          danger
          title={t(`profile.${step}Title`, { name })}
          message={t(`profile.${step}Message`)}
          confirmLabel={t(`profile.${step}`)}
          loading={removing.isLoading || blocking.isLoading}
          onConfirm={() => void confirm().catch(toastError)}
          onClose={close}
        />
      )}
    </>
  );
}
