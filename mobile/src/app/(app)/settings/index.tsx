import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HealthSettings } from '@/components/health/HealthSettings';
import { DeleteAccount } from '@/components/settings/DeleteAccount';
import { PermissionRow } from '@/components/settings/PermissionRow';
import { Preferences } from '@/components/settings/Preferences';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { Row, Rows, Screen, Section } from '@/components/ui';

export default function Settings(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <Preferences />
      <Section title={t('permission.title')}>
        <Rows>
          <PermissionRow name="camera" />
          <PermissionRow name="location" />
        </Rows>
      </Section>
      <HealthSettings />
      <Section title={t('account')}>
        <Rows>
          <Row icon="phone-portrait-outline" label={t('devices')} onPress={() => router.push('/settings/devices')} />
        </Rows>
        <SignOutButton />
        <DeleteAccount />
      </Section>
    </Screen>
  );
}
