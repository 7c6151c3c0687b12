import type { Tournament } from '@padel/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink, Row, Rows } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { noonOf } from './standing';

export function TournamentFacts({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation('tournaments');
  const dates = useDates();
  const { startDate, startAt, endDate, venue, category, apnRange, entries, registrationOpensAt, registrationDeadline, fee, url } =
    tournament;
  const price =
    fee === null ? t('fact.feeUnknown') : new Intl.NumberFormat(dates.locale, { style: 'currency', currency: 'EUR' }).format(fee);
  return (
    <Rows>
      <Row label={t('fact.start')} value={startAt ? dates.dayAndTime(startAt) : dates.day(noonOf(startDate))} />
      {!!endDate && endDate !== startDate && <Row label={t('fact.end')} value={dates.day(noonOf(endDate))} />}
      <Row label={t('fact.venue')} value={venue} />
      <Row label={t('fact.category')} value={category} />
      {!!apnRange && <Row label={t('fact.apn')} value={apnRange} />}
      {entries === 'soon' && !!registrationOpensAt && <Row label={t('fact.opens')} value={dates.dayAndTime(registrationOpensAt)} />}
      <Row label={t('fact.deadline')} value={dates.dayAndTime(registrationDeadline)} />
      <Row label={t('fact.fee')} value={price} />
      {!!url && <Row role="link" icon="open-outline" label={t('fact.page')} detail={new URL(url).hostname} onPress={() => openLink(url)} />}
    </Rows>
  );
}
