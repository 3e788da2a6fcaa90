export const about = {
  title: 'About',
  version: 'Version {{version}}',
  privacy: 'Your privacy',
  statements: {
    storage: {
      title: 'Everything stays on this phone',
      message: 'Your notes and finances leave it only when you share, export or back them up.',
    },
    network: {
      title: 'No account, ads or tracking',
      message: 'Bekal never goes online. A link that you scan opens in your browser.',
    },
    permissions: {
      title: 'Permissions only when needed',
      message:
        'The camera only reads codes and saves no photo. Notifications are only for your reminders.',
    },
  },
  licenses: 'Open-source licences',
  licensesIntroduction:
    'Bekal is built with these fonts and libraries. Thank you to everyone who made them.',
};
