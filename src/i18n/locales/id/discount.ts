import type * as en from '../en';

export const discount: typeof en.discount = {
  title: 'Diskon & Pajak',
  finalPrice: 'Harga akhir',
  savings: 'Kamu hemat',
  savingsWithPercent: 'Kamu hemat ({{percent}}%)',
  afterDiscount: 'Setelah diskon',
  clear: 'Mulai dari awal',
  cleared: 'Hitungan dikosongkan',
  fields: {
    price: 'Harga',
    discount: 'Diskon',
    extraDiscount: 'Diskon ekstra',
    flatDiscount: 'Potongan harga',
    maxDiscount: 'Maks. diskon',
    tax: 'Pajak',
  },
  expenseErrors: {
    zero: 'Gratis, jadi tidak ada pengeluaran untuk dicatat',
    tooLarge: 'Pengeluaran paling banyak {{maximum}}',
  },
};
