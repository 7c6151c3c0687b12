import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui';
import { checkPushPermission, pushChannel, pushPermission } from '@/lib/push';

/** Offers to turn on the system's notifications, and says so when they were refused. `offerOnly` never nags about a refusal. */
export function PushPermission({ offerOnly }: { offerOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const permission = useSyncExternalStore(pushPermission.subscribe, pushPermission.get);
  useEffect(() => void checkPushPermission(), []);

  if (permission === 'unasked') {
    const action = { label: t('permission.turnOn'), onPress: () => void pushChannel.register() };
    return <Notice tone="green" icon="notifications-outline" text={t('permission.unasked')} action={action} />;
  }
  if (offerOnly || permission === null || permission === 'granted') return null;
  const settings = { label: t('permission.settings'), onPress: () => void Linking.openSettings() };
  return (
    <Notice icon="notifications-off-outline" text={t(`permission.${permission}`)} action={Platform.OS === 'web' ? undefined : settings} />
  );
}
