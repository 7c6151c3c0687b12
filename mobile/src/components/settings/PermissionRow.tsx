import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Row } from '@/components/ui';
import { onForeground } from '@/lib/network';
import { permissionState, type PermissionName, type PermissionState } from '@/lib/permissions';

export function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation('settings');
  const [state, setState] = useState<PermissionState>();
  useEffect(() => {
    const check = (): void => void permissionState(name).then(setState);
    check();
    return onForeground(check);
  }, [name]);

  return (
    <Row
      icon={`${name}-outline`}
      label={t(`permission.${name}`)}
      detail={state && t(`permission.${state}`)}
      onPress={Platform.OS === 'web' ? undefined : () => void Linking.openSettings()}
    />
  );
}
