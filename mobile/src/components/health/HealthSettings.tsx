import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice, Row, Rows, Section, toastError } from '@/components/ui';
import { askHealthPermission, openHealthSettings } from '@/lib/health';
import { useHealthPermission } from './useHealthPermission';

export function HealthSettings(): ReactElement | null {
  const { t } = useTranslation('health');
  const permission = useHealthPermission();
  if (!permission) return null;

  const store = t(Platform.OS === 'ios' ? 'store.ios' : 'store.android');
  const change = (): void => void (permission === 'unasked' ? askHealthPermission() : openHealthSettings()).catch(toastError);
  return (
    <Section title={t('settings.title')}>
      <Rows>
        {permission === 'unavailable' ? (
          <Row icon="heart-outline" label={t('settings.log')} detail={t('settings.unavailable')} />
        ) : (
          <Row
            icon="heart-outline"
            label={t('settings.log')}
            detail={t('settings.detail', { store })}
            value={t(`settings.${permission}`)}
            onPress={change}
          />
        )}
      </Rows>
      {permission === 'denied' && <Notice text={t('settings.hint', { store })} action={{ label: t('settings.open'), onPress: change }} />}
    </Section>
  );
}
