export const split = {
  title: 'Split Bill',
  untitled: 'Shared bill',
  personCount_one: '{{count}} person',
  personCount_other: '{{count}} people',
  settled: 'All paid',
  outstanding: '{{amount}} unpaid',
};
