import type * as en from '../en';

export const discount: typeof en.discount = {
  title: 'Diskon & Pajak',
  finalPrice: 'Harga akhir',
  savings: 'Kamu hemat',
  savingsWithPercent: 'Kamu hemat ({{percent}}%)',
  afterDiscount: 'Setelah diskon',
  clear: 'Hitung ulang',
  cleared: 'Hitungan dikosongkan',
  fields: {
    price: 'Harga',
    discount: 'Diskon',
    extraDiscount: 'Diskon ekstra',
    flatDiscount: 'Potongan harga',
    maxDiscount: 'Maks. diskon',
    tax: 'Pajak',
  },
  percentErrors: {
    invalid: 'Isi dengan angka, misalnya 5,5',
    outOfRange: 'Isi 0 sampai 100',
  },
  expenseErrors: {
    invalidInput: 'Periksa dulu kolom yang ditandai',
    zero: 'Gratis, jadi tidak ada pengeluaran untuk dicatat',
    tooLarge: 'Pengeluaran paling banyak {{maximum}}',
  },
};
