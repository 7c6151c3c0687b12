import type en from '../en/matchmaking';

export default {
  title: 'Mitspieler finden',
  new: 'Neue Suche',
  emptyTitle: 'Fehlt dir jemand?',
  emptyMessage: 'Sag, wann und wo du spielen willst, und sieh, wer zu deinem Level passt.',
  noOffers: 'Noch passt niemand. Sobald jemand passt, siehst du es hier.',
  accept: 'Annehmen',
  acceptName: '{{name}} annehmen',
  cancel: 'Suche beenden',
  km: '{{km}} km',
  levels: 'Level {{min}}–{{max}}',
  form: {
    from: 'Von',
    to: 'Bis',
    windowInvalid: 'Wähle ein Ende in der Zukunft, nach dem Beginn und höchstens 31 Tage danach.',
    place: 'Nahe',
    orVenue: 'Oder wähle eine Anlage',
    placeHint: 'Andere sehen nie, wo du bist.',
    placeMissing: 'Wähle eine Stadt, deinen Standort oder eine Anlage.',
    radius: 'Umkreis',
    levelMin: 'Niedrigstes Level',
    levelMax: 'Höchstes Level',
    levelsReversed: 'Das höchste Level darf nicht unter dem niedrigsten liegen.',
    post: 'Suche starten',
  },
  errors: {
    request_gone: 'Diese Suche ist nicht mehr offen.',
    too_many_play_requests: 'Du hast fünf offene Suchen. Beende zuerst eine.',
  },
} satisfies typeof en;
