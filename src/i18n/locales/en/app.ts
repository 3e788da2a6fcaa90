export const app = {
  tabs: { Notes: 'Notes', Wallet: 'Wallet', Tools: 'Tools', Reminders: 'Reminders' },
  primaryActions: {
    Notes: 'Add note',
    Wallet: 'Add transaction',
    Tools: 'Scan',
    Reminders: 'Add reminder',
  },
  failures: {
    database: {
      title: 'Bekal can’t open your data',
      message:
        'Nothing was changed or deleted. Check that your phone has free storage, then try again.',
    },
    newerDatabase: {
      title: 'Update Bekal to continue',
      message:
        'Your data was saved by a newer version of Bekal. It is safe, and opens after you update.',
    },
    render: {
      title: 'Something went wrong',
      message: 'Everything you saved is safe. Try again to go back to the start.',
    },
  },
};
