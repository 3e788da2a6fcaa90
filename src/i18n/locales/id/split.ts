export const split = {
  title: 'Bagi Tagihan',
  untitled: 'Patungan',
  personCount_one: '{{count}} orang',
  personCount_other: '{{count}} orang',
  settled: 'Lunas semua',
  outstanding: 'Kurang {{amount}}',
};
