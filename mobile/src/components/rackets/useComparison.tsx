import type { Racket } from '@padel/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, toast } from '@/components/ui';
import { forMatch } from '@/store/rackets';

const MOST_COMPARED = 3;

/** Draws the button that puts a racket into the comparison. */
export type CompareToggle = (racket: Racket) => ReactElement;

export function useComparison(): { toggle: CompareToggle; bar: ReactElement | false } {
  const { t } = useTranslation(['rackets', 'common']);
  const [ids, setIds] = useState<string[]>([]);

  const flip = (id: string): void => {
    if (ids.includes(id)) setIds(ids.filter((other) => other !== id));
    else if (ids.length < MOST_COMPARED) setIds([...ids, id]);
    else toast(t('compare.full'));
  };
  const toggle: CompareToggle = (racket) => (
    <IconButton
      icon="git-compare-outline"
      label={t('compare.pick', { name: forMatch(racket).name })}
      selected={ids.includes(racket.id)}
      onPress={() => flip(racket.id)}
    />
  );
  const bar = ids.length > 0 && (
    <>
      <Button variant="secondary" label={t('common:clear')} onPress={() => setIds([])} />
      <Button
        grow
        disabled={ids.length < 2}
        label={ids.length < 2 ? t('compare.oneMore') : t('compare.open', { number: ids.length })}
        onPress={() => router.push({ pathname: '/rackets/compare', params: { ids: ids.join() } })}
      />
    </>
  );
  return { toggle, bar };
}
