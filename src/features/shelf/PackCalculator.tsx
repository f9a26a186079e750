import { useRef, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { NumberField } from '@/components/form/NumberField';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Unit } from '@/domain/schema';
import { calculatePackUnitPrice } from '@/domain/stock';
import { useFormatter } from '@/hooks/useFormatter';
import { getMoneyRules, readNumberField, type NumberFieldValue } from '@/text/fieldSchemas';

import { getPackSizeRules, type JarForm } from './jarForm';

interface PackCalculatorProps {
  form: JarForm;
  unit: Unit;
}

/** Fills in the price per unit, unrounded, from the size and price of a pack. */
export function PackCalculator({ form, unit }: PackCalculatorProps): ReactElement {
  const formatter = useFormatter();
  const { isSubmitted } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);
  /** The last calculated price, and the price it replaced, which an incomplete pack restores. */
  const replacement = useRef<{ calculatedPrice: number; originalPrice: NumberFieldValue }>(null);

  function updateUnitPrice(): void {
    const size = readNumberField(form.getValues('packSize'), getPackSizeRules(unit), formatter);
    const price = readNumberField(form.getValues('packPrice'), getMoneyRules(formatter), formatter);
    const currentPrice = form.getValues('pricePerUnit');
    const originalPrice =
      replacement.current?.calculatedPrice === currentPrice
        ? replacement.current.originalPrice
        : currentPrice;
    const calculatedPrice =
      size === null || price === null ? null : calculatePackUnitPrice(size, price);
    replacement.current = calculatedPrice === null ? null : { calculatedPrice, originalPrice };

    form.setValue('pricePerUnit', calculatedPrice ?? originalPrice, { shouldDirty: true });
    // Either pack field can resolve an error that is shown at one of the other two.
    if (isSubmitted) void form.trigger(['pricePerUnit', 'packSize', 'packPrice']);
  }

  if (!isExpanded) {
    return (
      <Button
        icon="calculator-outline"
        title="Work out price from a pack"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Column gap="sm">
      <EqualColumns gap="md">
        <NumberField
          autoFocus
          control={form.control}
          name="packSize"
          label="Pack size"
          suffix={unit}
          onValueChange={updateUnitPrice}
        />
        <NumberField
          isMoney
          control={form.control}
          name="packPrice"
          label="Pack price"
          onValueChange={updateUnitPrice}
        />
      </EqualColumns>
      <Text variant="secondary" color="muted">
        The price per unit above is worked out from these two.
      </Text>
    </Column>
  );
}
