import type en from '../en/home';

export default {
  greeting: { morning: 'Guten Morgen', afternoon: 'Guten Tag', evening: 'Guten Abend' },
  profile: 'Dein Profil und Einstellungen',
  courts: 'Plätze',
  friends: 'Freunde',
  friendRequests_one: 'Freunde, {{count}} Anfrage',
  friendRequests_other: 'Freunde, {{count}} Anfragen',
  play: 'Spielen',
  history: 'Verlauf',
} satisfies typeof en;
