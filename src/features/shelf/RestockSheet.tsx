import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { useLedgerForm } from '@/components/form/useLedgerForm';
import { Card, ListCard } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { restockJar } from '@/domain/commands/jars';
import { LIMITS } from '@/domain/limits';
import type { Jar } from '@/domain/schema';
import { calculateAverageUnitPrice, calculatePackUnitPrice } from '@/domain/stock';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedgerStore } from '@/state/LedgerStoreContext';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  getMoneyRules,
  type NumberFieldValue,
} from '@/text/fieldSchemas';
import type { Formatter } from '@/text/formatter';
import { joinDetails, joinSpoken } from '@/text/phrases';

import { getPackSizeRules } from './jarForm';

const PRICINGS = [
  { value: 'average', title: 'Weighted average', subtitle: 'Old stock and this pack' },
  { value: 'pack', title: 'New price', subtitle: 'This pack alone' },
] as const;

type Pricing = (typeof PRICINGS)[number]['value'];

interface RestockValues {
  quantity: NumberFieldValue;
  packPrice: NumberFieldValue;
  pricing: Pricing;
}

interface RestockOutput {
  quantity: number;
  pricing: Pricing;
  /** Null without a pack price. */
  unitPrices: Record<Pricing, number> | null;
}

function createRestockSchema(
  jar: Jar,
  formatter: Formatter,
): z.ZodType<RestockOutput, RestockValues> {
  const quantityRules = { ...getPackSizeRules(jar.unit), blankMessage: 'Enter how much you added' };
  return z
    .object({
      quantity: createNumberSchema(quantityRules, formatter),
      packPrice: createOptionalNumberSchema(getMoneyRules(formatter), formatter),
      pricing: z.custom<Pricing>(),
    })
    .transform(({ quantity, packPrice, pricing }) => ({
      quantity,
      pricing,
      unitPrices:
        packPrice === null
          ? null
          : {
              average: calculateAverageUnitPrice(jar, quantity, packPrice),
              pack: calculatePackUnitPrice(quantity, packPrice),
            },
    }))
    .refine(({ unitPrices }) => unitPrices === null || unitPrices.pack <= LIMITS.amount, {
      path: ['packPrice'],
      message: `That is over ${formatter.formatUnitPrice(LIMITS.amount, jar.unit)}`,
    });
}

interface RestockSheetProps {
  jar: Jar;
  onPriceChange: (pricePerUnit: number) => void;
  onClose: () => void;
}

export function RestockSheet({ jar, onPriceChange, onClose }: RestockSheetProps): ReactElement {
  const store = useLedgerStore();
  const formatter = useFormatter();
  const schema = createRestockSchema(jar, formatter);
  const form = useLedgerForm<RestockValues, RestockOutput>({
    defaultValues: { quantity: jar.restockAmount || '', packPrice: '', pricing: 'average' },
    createSchema: () => schema,
    onClose,
  });
  const { control } = form;
  const values = useWatch({ control });
  const unitPrices = schema.safeParse(values).data?.unitPrices;
  const currentPrice = formatter.formatUnitPrice(jar.pricePerUnit, jar.unit);

  const saveRestock = (): Promise<void> =>
    form.submit(async (output) => {
      const pricePerUnit = output.unitPrices?.[output.pricing] ?? null;
      const input = { jarId: jar.id, quantity: output.quantity, pricePerUnit };
      const result = await store.executeCommand(restockJar, input);
      if (result.ok && pricePerUnit !== null) onPriceChange(pricePerUnit);
      return result;
    });

  return (
    <FormSheet
      form={form}
      title="Restock"
      subtitle={joinDetails(jar.label, `${formatter.formatQuantity(jar.stock, jar.unit)} left`)}
      onClose={onClose}
      onSave={saveRestock}
    >
      <Card>
        <EqualColumns gap="md">
          <NumberField control={control} name="quantity" label="Amount added" suffix={jar.unit} />
          <NumberField
            isMoney
            control={control}
            name="packPrice"
            label="Pack price"
            placeholder="Optional"
          />
        </EqualColumns>
        <Text variant="secondary" color="muted">
          {unitPrices
            ? 'Choose the price for future repairs. Saved repairs keep theirs.'
            : `Without a pack price, the jar stays at ${currentPrice}.`}
        </Text>
      </Card>
      {unitPrices && (
        <Column role="radiogroup" aria-label="Price from now on">
          <ListCard>
            {PRICINGS.map(({ value, title, subtitle }) => {
              const isSelected = value === values.pricing;
              const price = formatter.formatUnitPrice(unitPrices[value], jar.unit);
              return (
                <ListRow
                  key={value}
                  role="radio"
                  aria-checked={isSelected}
                  label={joinSpoken(title, price)}
                  leading={
                    <Icon
                      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                      color={isSelected ? 'gold' : 'muted'}
                    />
                  }
                  title={title}
                  subtitle={subtitle}
                  value={<Text variant="figure">{price}</Text>}
                  onPress={() => form.setValue('pricing', value)}
                />
              );
            })}
          </ListCard>
        </Column>
      )}
    </FormSheet>
  );
}
