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
  percentErrors: {
    invalid: 'Enter a number, such as 5.5',
    outOfRange: 'Enter 0 to 100',
  },
  expenseErrors: {
    invalidInput: 'Check the marked fields first',
    zero: 'It’s free, so there is no expense to save',
    tooLarge: 'An expense can be at most {{maximum}}',
  },
};
