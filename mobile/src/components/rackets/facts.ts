import type { Racket } from '@padel/contract';
import type { TFunction } from 'i18next';

export const FACTS = ['year', 'weight', 'shape', 'balance', 'hardness'] as const;

export function factsOf(
  { year, weightG, shape, balance, hardness, source }: Racket,
  t: TFunction<'rackets'>,
): Record<(typeof FACTS)[number], string> {
  return {
    year: `${year}`,
    weight: t('grams', { weightG }),
    shape: t(`shape.${shape}`),
    balance: t(`balance.${balance}`),
    hardness: t(source === 'starter' ? 'hardnessEstimate' : 'hardnessValue', { hardness }),
  };
}
