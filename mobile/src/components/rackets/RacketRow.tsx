import type { Racket } from '@padel/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { joinFacts } from '@/lib/format';
import { forMatch } from '@/store/rackets';
import { factsOf } from './facts';
import { RacketDrawing } from './RacketDrawing';

/** Opens the racket's page unless told otherwise. */
export function RacketRow({ racket, ...row }: { racket: Racket } & Partial<ComponentProps<typeof Row>>): ReactElement {
  const { t } = useTranslation('rackets');
  const { year, shape, weight } = factsOf(racket, t);
  return (
    <Row
      leading={<RacketDrawing shape={racket.shape} />}
      label={forMatch(racket).name}
      detail={joinFacts(year, shape, weight)}
      onPress={() => router.push(`/rackets/${racket.id}`)}
      {...row}
    />
  );
}
