import Big from 'big.js';
import { parseDecimalText } from './decimalText';

export const UNIT_CATEGORIES = ['length', 'weight', 'temperature', 'volume'] as const;
export type UnitCategory = (typeof UNIT_CATEGORIES)[number];

/** A value in this unit is `(value - minimum) * factor` base units. */
interface Unit {
  category: UnitCategory;
  factor: string;
  /** Absolute zero on a temperature scale. Defaults to 0. */
  minimum?: string;
  /** The size that labels must state, for a kitchen measure that differs between countries. */
  statedSize?: string;
}

// The base units are the metre, the kilogram, the litre and the degree Rankine. Unlike the kelvin,
// the last gives every temperature scale a finite decimal factor.
const UNITS = {
  millimetre: { category: 'length', factor: '0.001' },
  centimetre: { category: 'length', factor: '0.01' },
  metre: { category: 'length', factor: '1' },
  kilometre: { category: 'length', factor: '1000' },
  inch: { category: 'length', factor: '0.0254' },
  foot: { category: 'length', factor: '0.3048' },
  yard: { category: 'length', factor: '0.9144' },
  mile: { category: 'length', factor: '1609.344' },
  nautical_mile: { category: 'length', factor: '1852' },

  gram: { category: 'weight', factor: '0.001' },
  ons: { category: 'weight', factor: '0.1', statedSize: '100 g' },
  kilogram: { category: 'weight', factor: '1' },
  ounce: { category: 'weight', factor: '0.028349523125' },
  pound: { category: 'weight', factor: '0.45359237' },
  quintal: { category: 'weight', factor: '100' },
  tonne: { category: 'weight', factor: '1000' },
  milligram: { category: 'weight', factor: '0.000001' },

  celsius: { category: 'temperature', factor: '1.8', minimum: '-273.15' },
  fahrenheit: { category: 'temperature', factor: '1', minimum: '-459.67' },
  kelvin: { category: 'temperature', factor: '1.8' },

  millilitre: { category: 'volume', factor: '0.001' },
  litre: { category: 'volume', factor: '1' },
  metric_teaspoon: { category: 'volume', factor: '0.005', statedSize: '5 ml' },
  metric_tablespoon: { category: 'volume', factor: '0.015', statedSize: '15 ml' },
  gelas: { category: 'volume', factor: '0.24', statedSize: '240 ml' },
  us_teaspoon: { category: 'volume', factor: '0.00492892159375' },
  us_tablespoon: { category: 'volume', factor: '0.01478676478125' },
  us_fluid_ounce: { category: 'volume', factor: '0.0295735295625' },
  us_cup: { category: 'volume', factor: '0.2365882365' },
  us_pint: { category: 'volume', factor: '0.473176473' },
  us_quart: { category: 'volume', factor: '0.946352946' },
  us_gallon: { category: 'volume', factor: '3.785411784' },
  imperial_gallon: { category: 'volume', factor: '4.54609' },
  cubic_metre: { category: 'volume', factor: '1000' },
} satisfies Record<string, Unit>;

export type UnitId = keyof typeof UNITS;

export interface UnitPair {
  from: UnitId;
  to: UnitId;
}

const SIGNIFICANT_DIGITS = 6;

// The default of 20 decimal places would cut significant digits from a very small quotient.
const PreciseBig = Big();
PreciseBig.DP = 60;

export function getUnit(unitId: UnitId): Unit & { minimum: string } {
  return { minimum: '0', ...UNITS[unitId] };
}

/** Lists the units of a category in display order. */
export function listUnitIds(category: UnitCategory): UnitId[] {
  return (Object.keys(UNITS) as UnitId[]).filter(unitId => UNITS[unitId].category === category);
}

/**
 * Returns plain decimal text with at most six significant digits. Returns null when `decimalText`
 * is not a number or is below the unit's minimum, or when the units differ in category.
 */
export function convertUnit(
  decimalText: string,
  fromUnitId: UnitId,
  toUnitId: UnitId,
): string | null {
  const from = getUnit(fromUnitId);
  const to = getUnit(toUnitId);
  const value = parseDecimalText(decimalText);
  if (value === null || value.lt(from.minimum) || from.category !== to.category) {
    return null;
  }
  const baseValue = PreciseBig(value).minus(from.minimum).times(from.factor);
  return baseValue
    .div(to.factor)
    .plus(to.minimum)
    .prec(SIGNIFICANT_DIGITS, Big.roundHalfUp)
    .toFixed();
}
