import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FACTS, factsOf } from '@/components/rackets/facts';
import { RacketDrawing } from '@/components/rackets/RacketDrawing';
import { Button, Column, QueryView, Row, Rows, Screen, Tag, Text, toastError } from '@/components/ui';
import { useDropRacketMutation, useKeepRacketMutation, useOwnRacketsQuery, useRacketQuery } from '@/store/rackets';

export default function RacketScreen(): ReactElement {
  const { t } = useTranslation('rackets');
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { id };
  const query = useRacketQuery({ params });
  const own = useOwnRacketsQuery({}).data?.items.find((racket) => racket.id === id);
  const [keep, keeping] = useKeepRacketMutation();
  const [drop, dropping] = useDropRacketMutation();
  const racket = query.currentData;

  const keepIt = (): void =>
    void keep({ params, body: own ? { isDefault: true } : {} })
      .unwrap()
      .catch(toastError);
  const dropIt = (): void => void drop({ params }).unwrap().catch(toastError);
  const footer = racket && !own?.isDefault && (
    <Button grow label={t(own ? 'own.makeDefault' : 'own.add')} loading={keeping.isLoading} onPress={keepIt} />
  );
  return (
    <Screen title={racket?.model ?? t('picker.label')} subtitle={racket?.brand} footer={footer}>
      <QueryView query={query}>
        {(shown) => (
          <>
            <Column center>
              <RacketDrawing shape={shown.shape} size={140} />
              {own && <Tag icon="checkmark" label={t(own.isDefault ? 'own.default' : 'own.kept')} />}
            </Column>
            <Rows>
              {FACTS.map((fact) => (
                <Row key={fact} label={t(`fact.${fact}`)} value={factsOf(shown, t)[fact]} />
              ))}
              {own && <Row danger icon="trash-outline" label={t('own.remove')} disabled={dropping.isLoading} onPress={dropIt} />}
            </Rows>
            <Text variant="caption" center>
              {t(`source.${shown.source}`)}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
