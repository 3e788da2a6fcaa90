import type * as en from '../en';

export const about: typeof en.about = {
  title: 'Tentang',
  version: 'Versi {{version}}',
  privacy: 'Privasimu',
  statements: {
    storage: {
      title: 'Semua tersimpan di HP ini saja',
      message:
        'Catatan dan keuanganmu hanya keluar kalau kamu sendiri membagikan, mengekspor, atau mencadangkannya.',
    },
    network: {
      title: 'Tanpa akun, iklan, atau pelacakan',
      message: 'Bekal tidak pernah terhubung ke internet. Tautan hasil pindaian dibuka di browser.',
    },
    permissions: {
      title: 'Izin hanya saat diperlukan',
      message:
        'Kamera hanya membaca kode dan tidak menyimpan foto. Notifikasi hanya untuk pengingatmu.',
    },
  },
  licenses: 'Lisensi sumber terbuka',
  licensesIntroduction:
    'Bekal dibuat dengan font dan pustaka berikut. Terima kasih kepada semua pembuatnya.',
};
