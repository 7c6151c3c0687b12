import type { NotificationType, RouteInput } from '@padel/contract';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PushPermission } from '@/components/notifications/PushPermission';
import { Card, ChipGroup, Column, CountryPicker, Rows, Section, SwitchRow, toastError } from '@/components/ui';
import { chooseLanguage, languageChoice } from '@/lib/i18n';
import { useMe, useUpdateMeMutation } from '@/store/session';

type Changes = NonNullable<RouteInput<'PATCH /me'>['body']>;

const TYPES: NotificationType[] = ['result', 'mvp', 'reminder', 'friend_request', 'matchmaking'];
const FORMATS = ['standard', 'americano', 'fast4'] as const;
const DEUCE_RULES = ['advantage', 'golden', 'star'] as const;
const LANGUAGES = ['system', 'en', 'de'] as const;

export function Preferences(): ReactElement {
  const { t } = useTranslation(['settings', 'scoring']);
  const [updateMe] = useUpdateMeMutation();
  const language = useSyncExternalStore(languageChoice.subscribe, languageChoice.get);
  // Changes show at once and build on each other. A refused one falls back to what the server holds.
  const [saving, setSaving] = useState<Changes>({});
  const me = { ...useMe(), ...saving };

  const save = (changes: Changes): void => {
    const all = { ...saving, ...changes };
    setSaving(all);
    void updateMe({ body: all })
      .unwrap()
      .catch(toastError)
      .finally(() => setSaving((latest) => (latest === all ? {} : latest)));
  };
  const listen = (type: NotificationType, on: boolean): void =>
    save({ mutedNotifications: TYPES.filter((each) => (each === type ? !on : me.mutedNotifications.includes(each))) });

  return (
    <>
      <Section title={t('notifications')}>
        <PushPermission />
        <Rows>
          {TYPES.map((type) => (
            <SwitchRow
              key={type}
              label={t(`type.${type}`)}
              value={!me.mutedNotifications.includes(type)}
              onChange={(on) => listen(type, on)}
            />
          ))}
        </Rows>
      </Section>
      <Section title={t('newMatches')}>
        <Card>
          <Column gap="lg">
            <ChipGroup
              label={t('scoring:format.label')}
              options={FORMATS.map((value) => ({ value, label: t(`scoring:format.${value}`) }))}
              value={me.defaultFormat}
              onChange={(defaultFormat) => save({ defaultFormat })}
            />
            <ChipGroup
              label={t('scoring:deuceRule.label')}
              options={DEUCE_RULES.map((value) => ({ value, label: t(`scoring:deuceRule.${value}`) }))}
              value={me.defaultDeuceRule}
              onChange={(defaultDeuceRule) => save({ defaultDeuceRule })}
            />
          </Column>
        </Card>
      </Section>
      <Section title={t('region')}>
        <Rows>
          <CountryPicker value={me.country} onChange={(country) => save({ country })} />
        </Rows>
        <Card>
          <ChipGroup
            label={t('language.label')}
            options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
            value={language}
            onChange={(choice) => void chooseLanguage(choice).catch(toastError)}
          />
        </Card>
      </Section>
    </>
  );
}
