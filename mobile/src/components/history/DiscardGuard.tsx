import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui';

/** Asks before the screen closes on unsaved input. */
export function DiscardGuard({ active }: { active: boolean }): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      danger
      visible={leaving !== null}
      title={t('form.discardTitle')}
      confirmLabel={t('form.discard')}
      cancelLabel={t('form.keep')}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
