import { useState, type ReactElement } from 'react';

import { NumberField } from '@/components/form/NumberField';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Unit } from '@/domain/schema';
import { calculatePackUnitPrice } from '@/domain/stock';
import { useFormatter } from '@/hooks/useFormatter';
import { getMoneyRules, readNumberField } from '@/text/fieldSchemas';

import { getPackSizeRules, type JarForm } from './jarForm';

interface PackCalculatorProps {
  form: JarForm;
  unit: Unit;
  /** The price to show again while the pack is incomplete. Left out for a new jar. */
  savedPrice?: number;
}

/** Fills in the price per unit, unrounded, from the size and price of a pack. */
export function PackCalculator({ form, unit, savedPrice }: PackCalculatorProps): ReactElement {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  function updateUnitPrice(): void {
    const size = readNumberField(form.getValues('packSize'), getPackSizeRules(unit), formatter);
    const price = readNumberField(form.getValues('packPrice'), getMoneyRules(formatter), formatter);
    const unitPrice = size === null || price === null ? null : calculatePackUnitPrice(size, price);
    form.setValue('pricePerUnit', unitPrice ?? savedPrice ?? '', { shouldDirty: true });
    form.clearErrors('pricePerUnit');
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
