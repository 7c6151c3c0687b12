import type en from '../en/errors';

export default {
  network: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
  invalid_input: 'Prüfe deine Eingabe: {{message}}',
  unauthorized: 'Melde dich neu an, um weiterzumachen.',
  forbidden: 'Das darfst du nicht.',
  not_found: 'Das wurde entfernt oder ist nicht mit dir geteilt.',
  too_large: 'Das ist zu groß. Versuch etwas Kleineres.',
  unsupported_media: 'Diese Art von Datei geht hier nicht. Versuch eine andere.',
  rate_limited: 'Zu viele Versuche. Warte kurz und versuch es noch einmal.',
  internal: 'Der Server hat ein Problem. Versuch es gleich noch einmal.',
  unavailable: 'Der Server ist ausgelastet oder startet neu. Versuch es gleich noch einmal.',
  unknown: 'Das hat nicht geklappt. Versuch es noch einmal.',
} satisfies typeof en;
