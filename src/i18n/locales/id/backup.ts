import type * as en from '../en';

export const backup: typeof en.backup = {
  title: 'Cadangkan',
  lastBackup: {
    never: 'Belum ada cadangan',
    today: 'Dicadangkan hari ini',
    daysAgo_one: 'Dicadangkan kemarin',
    daysAgo_other: 'Dicadangkan {{count}} hari lalu',
  },
  restore: { title: 'Pulihkan dari cadangan' },
  erase: { title: 'Hapus semua data' },
};
