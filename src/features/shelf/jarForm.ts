import * as z from 'zod';

import type { LedgerForm } from '@/components/form/useLedgerForm';
import type { JarFields } from '@/domain/commands/jars';
import { LIMITS } from '@/domain/limits';
import { MATERIALS, UNITS, type Jar, type Material, type Unit } from '@/domain/schema';
import { isMetal } from '@/domain/stock';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
  getMoneyRules,
  getQuantityRules,
  getUnitPriceRules,
  type NumberFieldValue,
  type NumberRules,
} from '@/text/fieldSchemas';
import type { Formatter } from '@/text/formatter';

type NumberFieldName =
  | 'stock'
  | 'pricePerUnit'
  | 'yieldCmPerUnit'
  | 'lowThreshold'
  | 'restockAmount'
  | 'packSize'
  | 'packPrice';

export type JarFormValues = Pick<Jar, 'label' | 'material' | 'unit'> &
  Record<NumberFieldName, NumberFieldValue>;

export interface JarFormOutput {
  fields: JarFields;
  /** Used for a new jar only. */
  stock: number;
}

export type JarForm = LedgerForm<JarFormValues, JarFormOutput>;

/** Estimates never use the yield of lacquer or "other", and people rarely know it. */
const PREFILLED_YIELD = 40;

export function getDefaultYield(material: Material): NumberFieldValue {
  return isMetal(material) ? '' : PREFILLED_YIELD;
}

export function getPackSizeRules(unit: Unit): NumberRules {
  return { ...getQuantityRules(unit), isPositive: true };
}

export function getJarFormValues(jar: Jar | undefined, material: Material): JarFormValues {
  return {
    material,
    label: jar?.label ?? '',
    unit: jar?.unit ?? 'g',
    stock: jar?.stock ?? '',
    pricePerUnit: jar?.pricePerUnit ?? '',
    yieldCmPerUnit: jar?.yieldCmPerUnit ?? getDefaultYield(material),
    lowThreshold: jar?.lowThreshold ?? '',
    restockAmount: jar?.restockAmount ?? '',
    packSize: '',
    packPrice: '',
  };
}

/** Call when the price comes from elsewhere, so that the form shows no pack that contradicts it. */
export function clearPackFields(form: JarForm): void {
  form.resetField('packSize');
  form.resetField('packPrice');
}

export function createJarFormSchema(
  unit: Unit,
  formatter: Formatter,
): z.ZodType<JarFormOutput, JarFormValues> {
  const quantityRules = getQuantityRules(unit);
  return z
    .object({
      label: createTextSchema(LIMITS.nameLength, 'Give the jar a label'),
      material: z.enum(MATERIALS),
      unit: z.enum(UNITS),
      stock: createNumberSchema(
        { ...quantityRules, blankMessage: 'Enter how much is in the jar' },
        formatter,
      ),
      pricePerUnit: createNumberSchema(
        { ...getUnitPriceRules(formatter, unit), blankMessage: `Enter the price of 1 ${unit}` },
        formatter,
      ),
      yieldCmPerUnit: createNumberSchema(
        {
          ...quantityRules,
          affixes: [`cm/${unit}`, 'cm'],
          isPositive: true,
          blankMessage: `Enter how much seam 1 ${unit} covers`,
        },
        formatter,
      ),
      lowThreshold: createNumberSchema(quantityRules, formatter),
      restockAmount: createNumberSchema(quantityRules, formatter),
      packSize: createOptionalNumberSchema(getPackSizeRules(unit), formatter),
      packPrice: createOptionalNumberSchema(getMoneyRules(formatter), formatter),
    })
    .superRefine(({ packSize, packPrice }, context) => {
      if ((packSize === null) === (packPrice === null)) return;
      const path = [packSize === null ? 'packSize' : 'packPrice'];
      context.addIssue({ code: 'custom', path, message: 'Enter both the size and the price' });
    })
    .transform(({ stock, packSize: _packSize, packPrice: _packPrice, ...fields }) => ({
      fields,
      stock,
    }));
}
