export default {
  title: 'Settings',
  notifications: 'Notifications',
  type: {
    result: 'Match results',
    mvp: 'MVP shoutouts',
    reminder: 'Sessions and reminders',
    friend_request: 'Friend requests',
    matchmaking: 'Matchmaking',
  },
  newMatches: 'New matches',
  region: 'Country and language',
  language: { label: 'Language', system: 'Same as device', en: 'English', de: 'Deutsch' },
  permission: {
    title: 'Permissions',
    camera: 'Camera',
    location: 'Location',
    granted: 'Allowed',
    denied: 'Refused. Allow it in your phone’s or browser’s settings.',
    undetermined: 'Asked for when you first need it',
    unavailable: 'Not available here',
  },
  account: 'Account',
  devices: 'Devices and passkeys',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your profile, friends, messages, notes, recordings and the sessions you host are removed. Matches show you as “Deleted player”. You can’t undo this.',
    confirm: 'Delete for good',
  },
};
