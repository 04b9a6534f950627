export const common = {
  appName: 'Hongdee',
  room: 'Room {{number}}',
  back: 'Back',
  close: 'Close',
  done: 'Done',
  dismiss: 'Dismiss',
  notNow: 'Not now',
  retry: 'Try again',
  loading: 'Loading',
  loadFailed: 'Could not load',
  missingTitle: 'No longer available',
  missingMessage: 'The office has removed it. Ask them if you think this is a mistake.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  discardTitle: 'Leave this screen?',
  discardMessage: 'What you entered has not been sent, and will be lost.',
  discardConfirm: 'Discard and leave',
};

export const home = {
  tabs: {
    Bills: 'Bills',
    Services: 'Services',
    Notices: 'Notices',
    Profile: 'Profile',
  },
  unreadNotices: 'Notices, {{count}} unread',
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
};

export const network = {
  offline: 'Offline · last updated {{time}}',
  refreshFailed: 'Could not refresh · last updated {{time}}',
  requiredForAction: 'Needs an internet connection',
};

export const photos = {
  gallery: 'Gallery',
  camera: 'Camera',
  cameraDenied: 'Camera access is off, so choose a photo from your gallery.',
  reload: '{{label}} did not load. Try again',
};

export const uploads = {
  sending: 'Sending {{percent}}%',
  waitingForNetwork: 'Saved on this phone. It is sent when you are back online with the app open.',
  willRetry: 'Not sent yet. The app keeps trying while it is open.',
  retryNow: 'Send now',
  remove: 'Remove',
  removeTitle: {
    slip: 'Remove this slip?',
    repair: 'Remove this repair request?',
  },
  removeMessage: 'The app will stop trying to send it to the office.',
  removeConfirm: 'Yes, remove it',
  queueUnreadable:
    'Slips or repairs that were waiting to be sent could not be read. Check them, and send any missing one again.',
  slipRefused: 'Your slip for {{period}} was not sent',
  repairRefused: 'Your repair request was not sent: {{description}}',
};

export const crash = {
  title: 'Something went wrong',
  message: 'Slips and repairs that are waiting to be sent are still on this phone.',
  restart: 'Restart the app',
};
