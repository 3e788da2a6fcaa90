import type * as en from '../en';

export const backup: typeof en.backup = {
  title: 'Cadangkan',
  lastBackup: {
    never: 'Belum ada cadangan',
    today: 'Dicadangkan hari ini',
    daysAgo_one: 'Dicadangkan kemarin',
    daysAgo_other: 'Dicadangkan {{count}} hari lalu',
  },
  hint: 'Simpan filenya di luar HP ini, untuk jaga-jaga kalau HP hilang.',
  notEncryptedTitle: 'File ini tidak dienkripsi',
  notEncryptedMessage:
    'Siapa pun yang memegangnya bisa membaca catatan dan keuanganmu. Simpan baik-baik.',
  contents: 'Yang dicadangkan',
  otherRecords: 'Termasuk kategori, anggaran, dan pengaturanmu.',
  progress: 'Membuat cadangan',
  saved: 'Cadangan tersimpan',
  shared: 'Cadangan dibagikan. Pastikan sudah sampai.',
  error: 'Cadangan gagal dibuat. Periksa ruang penyimpanan HP, lalu coba lagi.',
  tooLarge: 'Datamu melebihi batas cadangan {{maximum}} MB. Gunakan Ekspor transaksi.',
  backUpFirst: 'Cadangkan dulu',
  tables: {
    settings: 'Pengaturan',
    notes: 'Catatan',
    wallets: 'Dompet',
    categories: 'Kategori',
    transactions: 'Transaksi',
    merchants: 'Merchant',
    budgets: 'Anggaran',
    reminders: 'Pengingat',
    billSkips: 'Tagihan yang dilewati',
    splits: 'Patungan',
    scans: 'Pindaian',
  },
  prompt: {
    title: 'Saatnya mencadangkan data',
    message: '{{lastBackup}}. Kalau HP ini hilang, datamu bisa kembali dari cadangan.',
    action: 'Cadangkan sekarang',
  },
  restore: {
    title: 'Pulihkan dari cadangan',
    startTitle: 'Kembalikan datamu',
    startMessage:
      'Pilih file cadangan Bekal, maksimal {{maximum}} MB. Kamu bisa melihat isinya dulu sebelum ada yang berubah.',
    pick: 'Pilih file',
    pickAnother: 'Pilih file lain',
    reading: 'Memeriksa file',
    readError: 'File tidak bisa dibuka. Unduh dulu ke HP ini, lalu coba lagi.',
    createdAt: 'Cadangan {{date}}, {{time}}',
    currentColumn: 'Saat ini',
    backupColumn: 'Di file',
    comparison: '{{label}}: {{current}} saat ini, {{backup}} di cadangan',
    action: 'Pulihkan cadangan ini',
    confirmTitle: 'Ganti semua data di Bekal?',
    confirmMessage:
      'Semua yang tidak ada di cadangan {{date}}, {{time}} akan hilang. Ini tidak bisa dibatalkan.',
    confirm: 'Ganti dan pulihkan',
    progress: 'Memulihkan datamu',
    error: 'Gagal memulihkan, datamu tidak berubah. Periksa ruang penyimpanan HP, lalu coba lagi.',
    doneTitle: 'Datamu sudah kembali',
    doneMessage: 'Catatan, dompet, dan pengingatmu kini sama seperti di cadangan.',
    unchanged: 'Datamu tidak berubah.',
    refusals: {
      tooLarge: {
        title: 'File ini terlalu besar',
        message: 'Ukuran cadangan Bekal maksimal {{maximum}} MB.',
      },
      foreign: {
        title: 'Ini bukan cadangan Bekal',
        message:
          'Cari file yang namanya diawali “bekal-backup”. Untuk file CSV, gunakan Impor transaksi.',
      },
      incomplete: {
        title: 'File ini tidak lengkap',
        message: 'Mungkin terpotong saat disalin. Coba unduh atau salin lagi.',
      },
      newer: {
        title: 'Perbarui Bekal dulu',
        message: 'Cadangan ini dibuat dengan Bekal versi yang lebih baru.',
      },
      invalidRows: {
        title: 'Cadangan ini rusak',
        message:
          'Ada data yang hilang atau tidak valid di bagian “{{section}}”. Coba cadangan lain.',
      },
    },
  },
  erase: {
    title: 'Hapus semua data',
    warningTitle: 'Ini tidak bisa dibatalkan',
    warningMessage: 'Bekal kembali seperti baru dipasang, dan semua pengingat berhenti.',
    contents: 'Yang akan dihapus',
    word: 'HAPUS',
    confirmation: 'Ketik {{word}} untuk konfirmasi',
    mismatch: 'Ketik kata {{word}} untuk melanjutkan',
    action: 'Hapus semuanya',
    progress: 'Menghapus datamu',
    error: 'Gagal menghapus, datamu tidak berubah. Periksa ruang penyimpanan HP, lalu coba lagi.',
    done: 'Semua data sudah dihapus',
  },
};
