export const backup = {
  title: 'Back up',
  lastBackup: {
    never: 'No backup yet',
    today: 'Last backup today',
    daysAgo_one: 'Last backup yesterday',
    daysAgo_other: 'Last backup {{count}} days ago',
  },
  restore: { title: 'Restore from a backup' },
  erase: { title: 'Erase all data' },
};
