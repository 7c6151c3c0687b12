import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, QueryView, Rows, Section, Text, toast, useTask } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { addPasskey, usePasskeysQuery, useRemovePasskeyMutation } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { RemovableRow } from './RemovableRow';

export function PasskeyList(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dates = useDates();
  const dispatch = useAppDispatch();
  const passkeys = usePasskeysQuery();
  const [remove] = useRemovePasskeyMutation();
  const add = useTask(async () => {
    if (await dispatch(addPasskey())) toast(t('passkey.added'));
  });
  return (
    <Section title={t('passkey.title')}>
      <QueryView compact query={passkeys}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t('passkey.none')}</Text>
          ) : (
            <Rows>
              {items.map(({ id, name, createdAt, lastUsedAt }) => (
                <RemovableRow
                  key={id}
                  icon="key-outline"
                  name={name}
                  detail={
                    lastUsedAt
                      ? t('passkey.usedOn', { date: dates.date(lastUsedAt) })
                      : t('passkey.addedOn', { date: dates.date(createdAt) })
                  }
                  wording={{ verb: t('common:remove'), question: t('passkey.removeQuestion'), consequence: t('passkey.removeConsequence') }}
                  remove={() => remove({ params: { id } }).unwrap()}
                />
              ))}
            </Rows>
          )
        }
      </QueryView>
      <Button variant="outline" icon="finger-print" label={t('passkey.add')} loading={add.busy} onPress={add.run} />
      <ErrorNotice error={add.error} onRetry={add.run} />
    </Section>
  );
}
