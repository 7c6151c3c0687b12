import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Row, Rows, Section, Tag } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { joinFacts } from '@/lib/format';
import { useDevicesQuery, useRevokeDeviceMutation } from '@/store/account';
import { RemovableRow } from './RemovableRow';

const ICONS = { phone: 'phone-portrait-outline', web: 'laptop-outline', watch: 'watch-outline' } as const;

export function DeviceList(): ReactElement {
  const { t } = useTranslation('account');
  const dates = useDates();
  const devices = useDevicesQuery();
  const [revoke] = useRevokeDeviceMutation();
  return (
    <Section title={t('devices.signedIn')}>
      <QueryView compact query={devices}>
        {({ items }) => (
          <Rows>
            {items.map(({ id, name, kind, current, lastSeenAt }) =>
              current ? (
                <Row
                  key={id}
                  icon={ICONS[kind]}
                  label={name}
                  detail={t(`devices.kind.${kind}`)}
                  trailing={<Tag label={t('devices.current')} />}
                />
              ) : (
                <RemovableRow
                  key={id}
                  icon={ICONS[kind]}
                  name={name}
                  detail={joinFacts(t(`devices.kind.${kind}`), dates.ago(lastSeenAt))}
                  wording={{
                    verb: t('devices.revoke'),
                    question: t('devices.revokeQuestion', { name }),
                    consequence: t('devices.revokeConsequence'),
                  }}
                  remove={() => revoke({ params: { id } }).unwrap()}
                />
              ),
            )}
          </Rows>
        )}
      </QueryView>
      <Rows>
        <Row icon="watch-outline" label={t('devices.pairWatch')} onPress={() => router.push('/settings/pair-watch')} />
      </Rows>
    </Section>
  );
}
