export const account = {
  signIn: {
    headline: 'Keep your library on every device',
    intro: 'No password: we send you a code. New accounts start with {{count}} days free.',
    offline: 'Offline – connect to sign in',
    email: {
      label: 'E-mail address',
      select: 'Use e-mail instead',
      sent: 'Check your e-mail',
      change: 'Change address',
    },
    phoneNumber: {
      label: 'Phone number',
      select: 'Use a text message instead',
      sent: 'Check your messages',
      change: 'Change number',
    },
    sendCode: 'Send code',
    codeSent: 'We sent a code to {{address}}. It works for {{minutes}} minutes.',
    codeLabel: '{{length}}-digit code',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way',
  },
  plan: {
    title: 'Plan',
    trial_one: '{{count}} day left in your free trial',
    trial_other: '{{count}} days left in your free trial',
    trialEnded: 'Your free trial has ended',
    active: 'Subscribed until {{date}}',
    subscriptionEnded: 'Your subscription has ended',
  },
  paywall: {
    intro:
      'Subscribe to keep tracking. Without a plan you can still browse, read your library and export it.',
    activeIntro:
      'Everything is unlocked. A store subscription is changed or cancelled in your app store.',
    offline: 'Offline – connect to subscribe',
    tracking: 'Watchlist, ratings, diary and episodes',
    reminders: 'Reminders and saved searches',
    sharing: 'Shared lists and sync',
    month: {name: 'Monthly', price: '{{price}} a month'},
    year: {name: 'Yearly', price: '{{price}} a year'},
    subscribe: 'Subscribe',
    terms: 'Renews automatically until you cancel in your app store.',
    restore: 'Restore purchases',
    nothingToRestore: 'The store has no subscription to restore.',
    storeError: 'The store couldn’t complete that. Try again.',
    unavailable: 'Purchases are not available',
    unavailableDetail:
      'This version of Foyer has no store. Ask whoever runs your Foyer server for more time.',
  },
  profile: {
    guestMessage:
      'Rate, keep a diary, follow series and share lists. The first {{count}} days are free.',
    expiredTitle: 'Sign in again',
    expiredMessage:
      'Your library is still on this device. Sign in as {{address}} to keep it in sync.',
    editName: 'Edit name',
    displayName: 'Display name',
    displayNameHint: 'People see this name in shared lists and group picks.',
    account: 'Account',
  },
  preferences: {
    title: 'Preferences',
    prefGenres: {title: 'Genres', all: 'All genres'},
    prefLanguages: {title: 'Languages', all: 'All languages'},
    scope: 'Home, Browse and Coming Soon show only what you choose.',
    watchDetail: 'Your country and services',
    notifications: 'Notifications',
    notificationsDetail: 'Reminders on release day',
  },
  data: {
    title: 'Your data',
    importDetail: 'From Letterboxd, IMDb, Trakt or Simkl',
    json: {label: 'Export as JSON', detail: 'Everything in one file'},
    csv: {label: 'Export as CSV', detail: 'A ZIP of files for spreadsheets'},
    exporting: 'Preparing your export…',
    exported: 'Export saved',
  },
  signOut: {
    title: 'Sign out?',
    action: 'Sign out',
    message: 'Your library is removed from this device and stays in your account.',
    unsentWarning_one:
      '{{count}} change has not reached your account yet. Signing out now loses it.',
    unsentWarning_other:
      '{{count}} changes have not reached your account yet. Signing out now loses them.',
  },
  deletion: {
    title: 'Delete account',
    message:
      'Your watchlist, ratings, diary and all your other data are deleted for good. Each list you own passes to its oldest editor, or is deleted if it has none.',
    subscriptionWarning: 'This does not cancel a store subscription. Cancel it in your app store.',
    confirmation: 'Type {{word}} to confirm',
    action: 'Delete forever',
    offline: 'You’re offline. Connect to delete your account.',
    done: 'Your account has been deleted',
  },
  about: {
    title: 'About',
    privacy: 'Foyer has no ads and no cross-app tracking.',
    wikidata: 'People, studios, awards and places (CC0)',
    simkl: 'Posters, episodes and where to watch',
    omdb: 'Scores and age ratings (CC BY-NC 4.0)',
    commons: 'Photos and logos, by their contributors',
    wordNet: 'Synonyms for story search, by Princeton University',
    inter: 'Typeface by the Inter Project Authors (SIL OFL 1.1)',
  },
} as const;
