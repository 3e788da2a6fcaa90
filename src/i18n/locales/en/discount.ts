export const discount = {
  title: 'Discount & Tax',
  finalPrice: 'Final price',
  savings: 'You save',
  savingsWithPercent: 'You save ({{percent}}%)',
  afterDiscount: 'After discount',
  clear: 'Start over',
  cleared: 'Calculation cleared',
  fields: {
    price: 'Price',
    discount: 'Discount',
    extraDiscount: 'Extra discount',
    flatDiscount: 'Flat discount',
    maxDiscount: 'Max. discount',
    tax: 'Tax',
  },
  expenseErrors: {
    zero: 'It’s free, so there is no expense to save',
    tooLarge: 'An expense can be at most {{maximum}}',
  },
};
