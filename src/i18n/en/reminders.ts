export const reminders = {
  remindMe: 'Remind me',
  reminderSet: 'Reminder set',
  remindMeOf: 'Remind me of {{name}}',
  confirmation: 'We’ll remind you on the morning of {{date}}',
  undatedConfirmation: 'We’ll remind you on the morning it comes out',
  cancelled: 'Reminder cancelled',
  blockers: {
    permissionDenied: {
      title: 'Notifications are blocked',
      message:
        'Foyer needs your permission to remind you on the morning of release. Allow notifications in Settings, then tap Remind me again.',
      action: 'Open Settings',
    },
    notificationsDisabled: {
      title: 'Notifications are off',
      message: 'Turn notifications on in your profile, then tap Remind me again.',
      action: 'Open Profile',
    },
  },
} as const;
