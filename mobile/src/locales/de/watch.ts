import type en from '../en/watch';

export default {
  title: 'Uhr',
  deviceName: 'Browser-Uhr',
  start: 'Starten',
  join: 'Mitzählen',
  leave: 'Weiterlaufen lassen',
  notSent: 'Noch nicht gesendet',
  done: 'Fertig',
  ok: 'OK',
  pairing: { title: 'Diese Uhr koppeln', hint: 'Gib diesen Code am Handy ein: Einstellungen, Geräte, Uhr koppeln.' },
  setAside: { title: 'Prüfe den Spielstand am Handy', hint: 'Ein anderes Gerät hat anders gezählt. Deine Eingaben warten dort.' },
  unpair: {
    action: 'Entkoppeln',
    title: 'Diese Uhr entkoppeln?',
    hint: 'Wartende Eingaben werden gesendet, wenn du sie wieder koppelst.',
    keep: 'Behalten',
  },
  pair: {
    title: 'Uhr koppeln',
    lead: 'Öffne die App auf deiner Uhr und gib den Code ein, den sie zeigt.',
    label: 'Code auf der Uhr',
    invalid: 'Gib alle 8 Ziffern ein.',
    warning: 'Gib nur einen Code von deiner eigenen Uhr ein. Sie kann dann deine Matches starten, zählen und beenden.',
    noWatch: 'Keine Apple Watch?',
    noWatchHint: 'Öffne diese Adresse in einem Browser und nutze ihn als zweite Fernbedienung.',
    submit: 'Koppeln',
    paired: '{{name}} ist gekoppelt',
    pairedHint: 'Gleich siehst du dort deine Matches. Unter Geräte kannst du sie entfernen.',
  },
  errors: {
    pairing_unknown: 'Keine Uhr zeigt diesen Code. Prüfe ihn und versuche es noch einmal.',
    too_many_pairings: 'Zu viele Codes probiert. Versuche es in einer Stunde wieder.',
  },
} satisfies typeof en;
