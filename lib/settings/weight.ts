import { z } from 'zod';
import { settingsSchema, type Units, WEIGHT_RANGE_KG } from '@/lib/settings/schema';

export const WEIGHT_UNITS: Record<Units, { symbol: string; kilograms: number; example: string }> = {
  metric: { symbol: 'kg', kilograms: 1, example: '65.5' },
  imperial: { symbol: 'lb', kilograms: 0.45359237, example: '145' },
};

/** A comma before three digits could be a thousands separator, so it does not match. */
const WEIGHT_PATTERN = /^(\d+(?:\.\d*|,\d{0,2})?)\s*(?:(kgs?|kilo(?:gram)?s?)|(lbs?|pounds?))?$/i;

/** Returns kilograms, or null if `text` is not a weight. A typed unit overrides `units`. */
function parseWeightKg(text: string, units: Units): number | null {
  const match = WEIGHT_PATTERN.exec(text.normalize('NFKC'));
  if (!match) return null;
  const [, digits, metricSuffix, imperialSuffix] = match;
  const amount = Number(digits.replace(',', '.'));
  if (metricSuffix) return amount;
  return amount * WEIGHT_UNITS[imperialSuffix ? 'imperial' : units].kilograms;
}

function describeWeightRange(units: Units): string {
  const { symbol, kilograms } = WEIGHT_UNITS[units];
  const minimum = Math.ceil(WEIGHT_RANGE_KG.min / kilograms);
  const maximum = Math.floor(WEIGHT_RANGE_KG.max / kilograms);
  return `Enter a weight between ${minimum} and ${maximum} ${symbol}`;
}

/** Returns the amount in `units`, to one decimal place at most, without a symbol. */
export function formatWeightAmount(weightKg: number, units: Units): string {
  return String(Math.round((weightKg / WEIGHT_UNITS[units].kilograms) * 10) / 10);
}

export const weightFormSchema = z
  .object({ weight: z.string().trim(), units: settingsSchema.shape.units })
  .transform(({ weight, units }, context) => {
    if (weight === '') return { weightKg: null, units };
    const weightKg = parseWeightKg(weight, units);
    if (weightKg === null) {
      const message = `Enter a number, such as ${WEIGHT_UNITS[units].example}`;
      context.addIssue({ code: 'custom', path: ['weight'], message });
    } else if (!settingsSchema.shape.weightKg.safeParse(weightKg).success) {
      context.addIssue({ code: 'custom', path: ['weight'], message: describeWeightRange(units) });
    }
    return { weightKg, units };
  });

export type WeightFormInput = z.input<typeof weightFormSchema>;
export type WeightFormOutput = z.output<typeof weightFormSchema>;
