import type { Tournament } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ErrorNotice, Notice, openLink, Row, Rows, Section } from '@/components/ui';
import { useForgetEntryMutation } from '@/store/tournaments';
import { STANDING_TONES } from './standing';

export function OwnEntry({ tournament, onChange }: { tournament: Tournament; onChange: () => void }): ReactElement | null {
  const { t } = useTranslation(['tournaments', 'common']);
  const [asking, setAsking] = useState(false);
  const [forget, { isLoading, error }] = useForgetEntryMutation();
  const { id, url, entries, registration } = tournament;
  if (!registration) return null;

  const { state, partner } = registration;
  const complete = state === 'submitted' && url ? { label: t('entry.openPage'), onPress: () => openLink(url) } : undefined;
  return (
    <Section title={t('entry.title')}>
      <Notice tone={STANDING_TONES[state]} text={t(`entry.state.${state}`)} action={complete} />
      <Rows>
        <Row
          icon="people-outline"
          label={t('entry.partner')}
          value={partner?.displayName ?? t('entry.alone')}
          onPress={entries === 'open' ? onChange : undefined}
        />
        <Row danger icon="trash-outline" label={t('entry.forget')} onPress={() => setAsking(true)} />
      </Rows>
      <ConfirmSheet
        danger
        visible={asking}
        title={t('entry.forget')}
        message={t('entry.forgetHint')}
        confirmLabel={t('common:remove')}
        loading={isLoading}
        onConfirm={() => void forget({ params: { id } }).then(({ data }) => setAsking(!data))}
        onClose={() => setAsking(false)}
      >
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </Section>
  );
}
