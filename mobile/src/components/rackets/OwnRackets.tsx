import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Rows, Tag, Text } from '@/components/ui';
import { useOwnRacketsQuery } from '@/store/rackets';
import { RacketRow } from './RacketRow';
import type { CompareToggle } from './useComparison';

export function OwnRackets({ toggle, onBrowse }: { toggle: CompareToggle; onBrowse: () => void }): ReactElement {
  const { t } = useTranslation('rackets');
  const query = useOwnRacketsQuery({});
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="tennisball-outline"
            title={t('own.none')}
            message={t('own.noneHint')}
            action={{ label: t('own.browse'), onPress: onBrowse }}
          />
        ) : (
          <>
            <Rows>
              {items.map((racket) => (
                <RacketRow
                  key={racket.id}
                  racket={racket}
                  actions={toggle(racket)}
                  {...(racket.isDefault && { detail: <Tag label={t('own.default')} /> })}
                />
              ))}
            </Rows>
            <Text variant="caption">{t('own.defaultHint')}</Text>
          </>
        )
      }
    </QueryView>
  );
}
