import type { CourtSlot, VenueDetail } from '@padel/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChipGroup, grounds, Inline, Notice, Section, Tag, Text } from '@/components/ui';
import { useDates } from '@/lib/dates';
import { radius, spacing, tones } from '@/theme';
import { isOutdated } from './describe';
import { useNow } from './useNow';

const TONE_OF = { free: tones.green, taken: tones.coral, unknown: tones.neutral };

function SlotTile({ slot, timeZone }: { slot: CourtSlot; timeZone: string }): ReactElement {
  const { t } = useTranslation('venues');
  const { format } = useDates();
  const { ground, text } = TONE_OF[slot.status];
  const clock = (at: string): string => format(at, { timeStyle: 'short', timeZone });
  return (
    <View accessible role="listitem" style={[styles.tile, grounds[ground]]}>
      <Text variant="label" color={text} center>
        {clock(slot.start)}–{clock(slot.end)}
      </Text>
      <Text variant="caption" color={text} center>
        {t(`slots.${slot.status}`)}
      </Text>
    </View>
  );
}

/** Days and times are the venue's own, wherever the player is. */
export function Availability({ venue: { slots, timeZone, bookingUrl } }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation('venues');
  const dates = useDates();
  const now = useNow();
  const [chosenDay, setChosenDay] = useState<string>();

  const dayOf = ({ start }: CourtSlot): string => dates.format(start, { weekday: 'short', day: 'numeric', timeZone });
  const coming = slots.filter(({ end }) => Date.parse(end) > now);
  const days = [...new Set(coming.map(dayOf))];
  const day = days.find((each) => each === chosenDay) ?? days[0];
  const shown = coming.filter((slot) => dayOf(slot) === day);
  const courts = [...new Set(shown.map(({ courtLabel }) => courtLabel))].sort(new Intl.Collator(dates.locale, { numeric: true }).compare);
  const [oldest] = shown.map(({ fetchedAt }) => fetchedAt).sort();

  if (!oldest) {
    return (
      <Section title={t('slots.title')} trailing={<Tag tone="neutral" label={t('slots.unknown')} />}>
        <Notice tone="neutral" icon="time-outline" text={t(bookingUrl ? 'slots.noneButPage' : 'slots.none')} />
      </Section>
    );
  }
  return (
    <Section
      title={t('slots.title')}
      trailing={isOutdated(oldest, now) && <Tag tone="gold" icon="time-outline" label={t('slots.outdated')} />}
    >
      <ChipGroup
        hideLabel
        label={t('slots.day')}
        options={days.map((value) => ({ value, label: value }))}
        value={day}
        onChange={setChosenDay}
      />
      {courts.map((court) => (
        <Card key={court}>
          <Text variant="strong" heading={3}>
            {/^\d+$/.test(court) ? t('slots.court', { court }) : court}
          </Text>
          <Inline wrap role="list">
            {shown.map((slot, index) => slot.courtLabel === court && <SlotTile key={index} slot={slot} timeZone={timeZone} />)}
          </Inline>
        </Card>
      ))}
      <Text variant="caption">{t('slots.checked', { when: dates.ago(oldest, now) })}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: '31%', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs, borderRadius: radius.md },
});
