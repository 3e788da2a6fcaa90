import type * as en from '../en';

export const scanner: typeof en.scanner = {
  hint: 'Arahkan ke kode QR atau barcode',
  close: 'Tutup pemindai',
  scanCode: 'Pindai kode',
  turnTorchOn: 'Nyalakan senter',
  turnTorchOff: 'Matikan senter',
  torchError: 'Senter sedang tidak bisa dipakai.',
  settingsError: 'Pengaturan gagal dibuka. Cari Bekal di pengaturan HP.',
  camera: {
    asking: {
      title: 'Izinkan kamera untuk memindai',
      message:
        'Bekal hanya memakainya untuk membaca kode. Gambar tidak pernah keluar dari HP kamu.',
    },
    denied: {
      title: 'Kamera belum diizinkan',
      message:
        'Izinkan kamera untuk memindai kode QR dan barcode. Gambar tidak pernah keluar dari HP kamu.',
    },
    missing: {
      title: 'Kamera tidak ditemukan',
      message: 'Pemindai butuh kamera belakang. Alat lainnya tetap bisa kamu pakai.',
    },
    failed: {
      title: 'Kamera tidak merespons',
      message: 'Tutup aplikasi lain yang memakai kamera, lalu coba lagi.',
    },
  },
  qrCode: 'Kode QR',
  kinds: {
    link: 'Tautan',
    wifi: 'Wi-Fi',
    qris: 'QRIS',
    uri: 'Tautan lain',
    text: 'Teks',
    product: 'Kode produk',
  },
  notices: {
    qris: 'Bekal hanya mencatat. Bayar lewat aplikasi bank atau dompet digitalmu.',
    uri: 'Demi keamananmu, Bekal hanya membuka tautan web biasa.',
  },
  saveAsNote: 'Jadikan catatan',
  noteSaved: 'Tersimpan di Catatan',
  link: {
    open: 'Buka tautan',
    confirmTitle: 'Buka situs ini?',
    confirmMessage: 'Periksa alamatnya, dan lanjutkan hanya kalau kamu percaya.',
    confirm: 'Buka di browser',
    unencrypted: 'Situs ini tidak aman. Jangan masukkan kata sandi atau nomor kartu.',
    openError: 'Tautan gagal dibuka. Pastikan ada browser di HP kamu.',
  },
  wifi: {
    password: 'Kata sandi',
    noPassword: 'Tidak perlu',
    showPassword: 'Tampilkan kata sandi',
    hidePassword: 'Sembunyikan kata sandi',
    copyPassword: 'Salin kata sandi',
  },
  history: {
    title: 'Riwayat pindaian',
    emptyTitle: 'Belum ada pindaian',
    emptyMessage: 'Kode yang kamu pindai tersimpan di sini, jadi bisa dipakai lagi.',
    limit: 'Bekal menyimpan {{maximum}} pindaian terakhirmu.',
    delete: 'Hapus dari riwayat',
    deleted: 'Pindaian dihapus',
    clear: 'Hapus riwayat',
    clearTitle: 'Hapus riwayat pindaian?',
    clearMessage:
      'Semua pindaian dihapus selamanya. Catatan dan pengeluaran yang sudah kamu simpan tetap ada.',
    clearConfirm: 'Hapus semua pindaian',
  },
};
