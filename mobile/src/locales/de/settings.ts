import type en from '../en/settings';

export default {
  title: 'Einstellungen',
  notifications: 'Mitteilungen',
  type: {
    result: 'Ergebnisse',
    mvp: 'MVP-Wahl',
    reminder: 'Sessions und Erinnerungen',
    friend_request: 'Freundschaftsanfragen',
    matchmaking: 'Spielersuche',
  },
  newMatches: 'Neue Matches',
  region: 'Land und Sprache',
  language: { label: 'Sprache', system: 'Wie das Gerät', en: 'English', de: 'Deutsch' },
  permission: {
    title: 'Berechtigungen',
    camera: 'Kamera',
    location: 'Standort',
    granted: 'Erlaubt',
    denied: 'Abgelehnt. Erlaube es in den Einstellungen deines Handys oder Browsers.',
    undetermined: 'Wird abgefragt, sobald du es brauchst',
    unavailable: 'Hier nicht verfügbar',
  },
  account: 'Konto',
  devices: 'Geräte und Passkeys',
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Dein Profil, deine Freunde, Nachrichten, Notizen, Aufnahmen und eigenen Sessions werden entfernt. Deine Matches bleiben ohne deinen Namen. Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
  },
} satisfies typeof en;
