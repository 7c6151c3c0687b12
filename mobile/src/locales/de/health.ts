import type en from '../en/health';

export default {
  store: { ios: 'Apple Health', android: 'Health Connect' },
  settings: {
    title: 'Gesundheit',
    log: 'Matches als Training sichern',
    detail: 'In {{store}}. Andere Spieler sehen es nie.',
    unasked: 'Einschalten',
    granted: 'An',
    denied: 'Aus',
    unavailable: 'Braucht die Handy-App mit Apple Health oder Health Connect.',
    hint: 'Matches werden ohne Training gespeichert. Erlaube dieser App in {{store}}, Trainings zu schreiben.',
    open: 'Öffnen',
  },
  workout: {
    title: 'Training · nur für dich',
    duration: 'Dauer',
    kcal: 'Kalorien (kcal)',
    avgHr: 'Mittlerer Puls',
    maxHr: 'Höchster Puls',
  },
  photo: {
    open: 'Foto teilen',
    title: 'Ergebnisfoto',
    take: 'Aufnehmen',
    pick: 'Auswählen',
    share: 'Teilen',
    yours: 'Dein Foto',
    unfinished: 'Nicht beendet',
  },
  errors: { photo_camera_denied: 'Die Kamera ist für diese App aus. Erlaube sie in den Einstellungen oder wähle ein Foto aus.' },
} satisfies typeof en;
