import type { QuizAnswers } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Catalogue } from '@/components/rackets/Catalogue';
import { OwnRackets } from '@/components/rackets/OwnRackets';
import { Quiz } from '@/components/rackets/Quiz';
import { useComparison } from '@/components/rackets/useComparison';
import { Screen, Segmented } from '@/components/ui';

const TABS = ['catalogue', 'quiz', 'own'] as const;

export default function Rackets(): ReactElement {
  const { t } = useTranslation('rackets');
  const [tab, setTab] = useState<(typeof TABS)[number]>('catalogue');
  const [answers, setAnswers] = useState<Partial<QuizAnswers>>({});
  const { toggle, bar } = useComparison();
  return (
    <Screen title={t('title')} scroll={tab !== 'catalogue'} footer={bar}>
      <Segmented label={t('title')} options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))} value={tab} onChange={setTab} />
      {tab === 'catalogue' && <Catalogue toggle={toggle} />}
      {tab === 'quiz' && <Quiz answers={answers} onChange={setAnswers} toggle={toggle} />}
      {tab === 'own' && <OwnRackets toggle={toggle} onBrowse={() => setTab('catalogue')} />}
    </Screen>
  );
}
