import type * as en from '../en';

export const settings: typeof en.settings = {
  title: 'Pengaturan',
  general: 'Umum',
  language: 'Bahasa',
  languages: { id: 'Bahasa Indonesia', en: 'English' },
  currency: 'Mata uang',
  currencySymbol: 'Simbol mata uang',
  symbolRequired: 'Isi simbolnya, misalnya Rp',
  decimals: 'Desimal',
  decimalOptions: { decimals0: 'Tanpa desimal', decimals2: '2 desimal' },
  currencyHint: 'Hanya tampilannya yang berubah. Jumlahnya tidak dikonversi.',
  monthStart: 'Awal bulan',
  monthStartValue: 'Tanggal {{day}}',
  monthStartHint: 'Pilih tanggal gajianmu. Total, statistik, dan anggaran akan mengikutinya.',
  appearance: 'Tampilan',
  appearances: { system: 'Ikuti HP', light: 'Terang', dark: 'Gelap' },
};
