import { Decimal } from './decimal';
import type { MaterialSnapshot, MixOptions, Unit } from './schemas';

export const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type VolumeUnit = Exclude<Unit, WeightUnit>;

export const GRAMS_PER_UNIT: Record<WeightUnit, Decimal> = {
  g: new Decimal(1),
  kg: new Decimal(1000),
  oz: new Decimal('28.3495'),
  lb: new Decimal('453.592'),
};

export const CUPS_PER_UNIT: Record<VolumeUnit, Decimal> = {
  cup: new Decimal(1),
  l: new Decimal('4.22675'),
  gal: new Decimal(16),
};

export const UNIT_SYMBOLS: Record<Unit, string> = {
  g: 'g',
  kg: 'kg',
  oz: 'oz',
  lb: 'lb',
  cup: 'cups',
  l: 'L',
  gal: 'gal',
};

export const UNIT_NAMES: Record<Unit, string> = {
  g: 'Grams',
  kg: 'Kilograms',
  oz: 'Ounces',
  lb: 'Pounds',
  cup: 'Cups',
  l: 'Litres',
  gal: 'US gallons',
};

export function isVolumeUnit(unit: Unit): unit is VolumeUnit {
  return unit in CUPS_PER_UNIT;
}

export function isUsCustomaryUnit(unit: Unit): boolean {
  return unit === 'oz' || unit === 'lb' || unit === 'gal';
}

export function getGramsPerUnit(
  unit: Unit,
  material: Pick<MaterialSnapshot, 'gramsPerCup'>,
  options: MixOptions,
): Decimal {
  if (!isVolumeUnit(unit)) return GRAMS_PER_UNIT[unit];
  const materialGramsPerCup = options.isMoistureDensityEnabled ? material.gramsPerCup : null;
  return CUPS_PER_UNIT[unit].times(materialGramsPerCup ?? options.cupGrams);
}
