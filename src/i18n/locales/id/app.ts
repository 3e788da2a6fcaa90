import type * as en from '../en';

export const app: typeof en.app = {
  tabs: { Notes: 'Catatan', Wallet: 'Dompet', Tools: 'Alat', Reminders: 'Pengingat' },
  primaryActions: {
    Notes: 'Tambah catatan',
    Wallet: 'Tambah transaksi',
    Tools: 'Pindai',
    Reminders: 'Tambah pengingat',
  },
  failures: {
    database: {
      title: 'Bekal tidak bisa membuka datamu',
      message:
        'Tidak ada yang diubah atau dihapus. Pastikan ruang penyimpanan HP cukup, lalu coba lagi.',
    },
    newerDatabase: {
      title: 'Perbarui Bekal dulu',
      message:
        'Datamu disimpan oleh Bekal versi lebih baru. Datanya aman dan bisa dibuka setelah kamu memperbarui.',
    },
    render: {
      title: 'Ada yang tidak beres',
      message: 'Semua yang sudah kamu simpan tetap aman. Coba lagi untuk kembali ke awal.',
    },
  },
};
