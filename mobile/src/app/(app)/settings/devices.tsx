import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '@/components/account/DeviceList';
import { PasskeyList } from '@/components/account/PasskeyList';
import { Screen } from '@/components/ui';

export default function Devices(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('devices.title')}>
      <DeviceList />
      <PasskeyList />
    </Screen>
  );
}
