export default {
  network: 'Can’t reach the server. Check your connection and try again.',
  invalid_input: 'Check what you entered: {{message}}',
  unauthorized: 'Sign in again to carry on.',
  forbidden: 'You’re not allowed to do that.',
  not_found: 'It was removed, or it isn’t shared with you.',
  too_large: 'That’s too large. Try something smaller.',
  unsupported_media: 'That kind of file doesn’t work here. Try another.',
  rate_limited: 'Too many tries. Wait a moment and try again.',
  internal: 'The server ran into a problem. Try again in a moment.',
  unavailable: 'The server is busy or restarting. Try again in a moment.',
  unknown: 'That didn’t work. Try again.',
};
