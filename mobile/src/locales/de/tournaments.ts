import type en from '../en/tournaments';

export default {
  title: 'Turniere',
  one: 'Turnier',
  pitch: 'Österreichs offizieller Kalender',
  search: 'Name, Kategorie oder Ort suchen',
  filter: { label: 'Anzeigen', all: 'Alle', mine: 'Meine Nennungen' },
  send: 'Als Nachricht senden',
  standing: { open: 'Offen', soon: 'Bald', closed: 'Zu', withdrawn: 'Entfernt', submitted: 'Vorgemerkt', confirmed: 'Bestätigt', rejected: 'Abgelehnt' },
  action: { open: 'Anmelden', soon: 'Anmeldung öffnet später', closed: 'Anmeldung geschlossen', withdrawn: 'Anmeldung geschlossen' },
  withdrawn: 'Der Verband hat dieses Turnier von seiner Seite genommen. Frag beim Veranstalter, ob es stattfindet.',
  empty: {
    all: { title: 'Keine Turniere', message: 'Dieser Server kennt keine kommenden. Den ganzen Kalender hat der Verband.' },
    search: { title: 'Kein Turnier gefunden', message: 'Versuch es mit weniger Wörtern oder nur mit dem Ort.' },
    mine: { title: 'Noch keine Nennungen', message: 'Hier stehen die Turniere, für die du dich anmeldest.' },
    visit: 'Seite des Verbands öffnen',
  },
  austriaOnly: { title: 'Nur für Österreich', message: 'Turniere siehst du, wenn in deinem Profil Österreich als Land steht.' },
  fact: { start: 'Beginn', end: 'Ende', venue: 'Standort', category: 'Kategorie', apn: 'APN-Bereich', opens: 'Anmeldung ab', deadline: 'Nennschluss', fee: 'Nenngeld', feeUnknown: 'Frag den Veranstalter', page: 'Turnierseite' },
  entry: {
    title: 'Deine Nennung',
    register: 'Anmelden',
    explain: 'Wir merken deine Nennung vor und öffnen die Seite des Verbands. Angemeldet bist du erst, wenn du sie dort abschließt.',
    explainNoPage: 'Wir merken deine Nennung vor. Angemeldet bist du erst, wenn du sie beim Verband abschließt.',
    partner: 'Partner',
    noPartner: 'Partner entfernen',
    alone: 'Niemand',
    openPage: 'Seite öffnen',
    forget: 'Nennung entfernen',
    forgetHint: 'Das entfernt sie nur aus der App. Melde dich auch auf der Seite des Verbands ab.',
    state: {
      submitted: 'Hier vorgemerkt. Schließ die Nennung beim Verband ab, um einen Platz zu bekommen.',
      confirmed: 'Der Verband hat deine Nennung bestätigt.',
      rejected: 'Der Verband hat deine Nennung abgelehnt.',
    },
  },
  source: { federation: 'Von der Seite der Austrian Padel Union.', csv: 'Aus der eigenen Liste dieses Servers.', sample: 'Ein erfundenes Beispiel.' },
  errors: {
    registration_closed: 'Die Anmeldung für dieses Turnier ist geschlossen.',
    registration_not_open: 'Die Anmeldung ist noch nicht offen.',
    partner_not_friend: 'Du musst mit deinem Partner befreundet sein.',
  },
} satisfies typeof en;
