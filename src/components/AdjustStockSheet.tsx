import type { ReactElement } from 'react';
import * as z from 'zod';

import { adjustStock } from '@/domain/commands/jars';
import { LIMITS } from '@/domain/limits';
import type { Jar } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedgerStore } from '@/state/LedgerStoreContext';
import {
  createNumberSchema,
  createTextSchema,
  getQuantityRules,
  type NumberFieldValue,
} from '@/text/fieldSchemas';
import { joinDetails } from '@/text/phrases';

import { FormSheet } from './form/FormSheet';
import { NumberField } from './form/NumberField';
import { TextField } from './form/TextField';
import { useLedgerForm } from './form/useLedgerForm';
import { Card } from './ui/Card';

interface AdjustStockSheetProps {
  jar: Jar;
  onClose: () => void;
}

export function AdjustStockSheet({ jar, onClose }: AdjustStockSheetProps): ReactElement {
  const store = useLedgerStore();
  const formatter = useFormatter();
  const form = useLedgerForm<
    { stock: NumberFieldValue; reason: string },
    { stock: number; reason: string }
  >({
    defaultValues: { stock: jar.stock, reason: '' },
    createSchema: () =>
      z.object({
        stock: createNumberSchema(
          { ...getQuantityRules(jar.unit), blankMessage: 'Enter how much is in the jar' },
          formatter,
        ),
        reason: createTextSchema(LIMITS.reasonLength, 'Give a reason for the change'),
      }),
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Adjust stock"
      subtitle={joinDetails(jar.label, `${formatter.formatQuantity(jar.stock, jar.unit)} recorded`)}
      onClose={onClose}
      onSave={() =>
        form.submit((output) => store.executeCommand(adjustStock, { jarId: jar.id, ...output }))
      }
    >
      <Card gap="lg">
        <NumberField control={form.control} name="stock" label="New amount" suffix={jar.unit} />
        <TextField control={form.control} name="reason" label="Reason" placeholder="e.g. Spilled" />
      </Card>
    </FormSheet>
  );
}
