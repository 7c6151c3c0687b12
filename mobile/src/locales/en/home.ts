export default {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  profile: 'Your profile and settings',
  courts: 'Courts',
  friends: 'Friends',
  friendRequests_one: 'Friends, {{count}} request',
  friendRequests_other: 'Friends, {{count}} requests',
  play: 'Play',
  history: 'History',
};
