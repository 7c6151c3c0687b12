import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ErrorNotice, QueryView, Row, Rows, Section, Tag, useTask } from '@/components/ui';
import { formatLevel } from '@/lib/format';
import { signInAsSample, useDemoPlayersQuery } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

const SHOWN = 4;

/** One-tap sign-in, which only the demo's server offers. */
export function SamplePlayers(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const players = useDemoPlayersQuery();
  const signIn = useTask((userId: string) => dispatch(signInAsSample(userId)));
  return (
    <Section title={t('demo')} trailing={<Tag tone="gold" label={t('common:sample')} />}>
      <QueryView compact query={players}>
        {({ items }) => (
          <Rows>
            {items.slice(0, SHOWN).map(({ id, displayName, username, avatarUrl, level }) => (
              <Row
                key={id}
                leading={<Avatar name={displayName} url={avatarUrl} />}
                label={displayName}
                detail={`@${username}`}
                value={formatLevel(level)}
                disabled={signIn.busy}
                onPress={() => signIn.run(id)}
              />
            ))}
          </Rows>
        )}
      </QueryView>
      <ErrorNotice error={signIn.error} />
    </Section>
  );
}
