import account from './account';
import common from './common';
import errors from './errors';
import friends from './friends';
import health from './health';
import history from './history';
import home from './home';
import level from './level';
import matchmaking from './matchmaking';
import messages from './messages';
import notifications from './notifications';
import rackets from './rackets';
import scoring from './scoring';
import sessions from './sessions';
import settings from './settings';
import sync from './sync';
import tournaments from './tournaments';
import venues from './venues';
import video from './video';
import watch from './watch';

export default {
  account,
  common,
  errors,
  friends,
  health,
  history,
  home,
  level,
  matchmaking,
  messages,
  notifications,
  rackets,
  scoring,
  sessions,
  settings,
  sync,
  tournaments,
  venues,
  video,
  watch,
};
