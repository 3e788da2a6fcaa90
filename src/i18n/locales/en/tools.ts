export const tools = {
  tiles: {
    Discount: { title: 'Discount & Tax', description: 'What a promo really costs' },
    Split: { title: 'Split Bill', description: 'Equally, or by what each one had' },
    Converter: { title: 'Unit Converter', description: 'Length, weight, temperature, volume' },
    Scanner: { title: 'Scanner', description: 'QR codes and barcodes' },
  },
  recent: 'Recent',
  emptyTitle: 'Nothing recent yet',
  emptyMessage: 'Your splits and scans show up here.',
  splitBill: 'Split a bill',
};
