import type en from '../en/notifications';

export default {
  title: 'Mitteilungen',
  unread_one: 'Mitteilungen, {{count}} ungelesen',
  unread_other: 'Mitteilungen, {{count}} ungelesen',
  new: 'Neu',
  open: 'Öffnen',
  readAll: 'Alle als gelesen markieren',
  emptyTitle: 'Nichts Neues',
  emptyMessage: 'Ergebnisse, Anfragen und Erinnerungen landen hier.',
  someone: 'Jemand',
  unknown: 'Es gibt Neues für dich',
  kind: {
    finished: 'Dein Ergebnis ist da',
    changed: '{{name}} hat euer Ergebnis geändert',
    deleted: '{{name}} hat ein Match mit dir gelöscht',
    disputed: '{{name}} sagt: „Da habe ich nicht mitgespielt“',
    seat_claimed: '{{name}} ist deinem Match beigetreten',
    mvp: '{{name}} hat dich zum MVP gewählt',
    requested: '{{name}} möchte mit dir befreundet sein',
    accepted: '{{name}} hat deine Anfrage angenommen',
    starting: 'Dein Termin beginnt in 30 Minuten',
    invited: '{{name}} hat dich zu einem Termin eingeladen',
    moved: '{{name}} hat euren Termin verschoben',
    cancelled: '{{name}} hat euren Termin abgesagt',
    matched: '{{name}} möchte mit dir spielen',
  },
  permission: {
    unasked: 'Lass dich auch erinnern, wenn du in einer anderen App bist.',
    turnOn: 'Einschalten',
    refused:
      'Mitteilungen sind für diese App ausgeschaltet. Solange sie offen ist, siehst du sie trotzdem. Erlaube sie in den Einstellungen deines Geräts oder Browsers.',
    unsupported: 'Dieses Gerät zeigt Mitteilungen nur in der App.',
    settings: 'Einstellungen öffnen',
  },
} satisfies typeof en;
