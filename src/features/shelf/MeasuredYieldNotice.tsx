import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { calculateMeasuredYield } from '@/domain/jarUsage';
import type { Jar } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/state/LedgerStoreContext';

import type { JarForm } from './jarForm';

export function MeasuredYieldNotice({
  form,
  jar,
}: {
  form: JarForm;
  jar: Jar;
}): ReactElement | null {
  const { formatNumber } = useFormatter();
  const repairs = useLedger((ledger) => ledger.repairs);
  const jars = useLedger((ledger) => ledger.jars);
  const measured = useMemo(
    () => calculateMeasuredYield({ repairs, jars }, jar),
    [repairs, jars, jar],
  );
  const currentYield = useWatch({ control: form.control, name: 'yieldCmPerUnit' });
  if (measured === null) return null;

  const { repairCount, yieldCmPerUnit } = measured;
  const subject =
    repairCount === 1
      ? `Your one ${jar.material} repair covered`
      : `Your ${formatNumber(repairCount)} ${jar.material} repairs averaged`;
  const applyYield = (): void =>
    form.setValue('yieldCmPerUnit', yieldCmPerUnit, { shouldDirty: true, shouldValidate: true });
  return (
    <Notice
      tone="gold"
      icon="analytics-outline"
      message={`${subject} ${formatNumber(yieldCmPerUnit)} cm/${jar.unit}.`}
      action={
        currentYield === yieldCmPerUnit ? undefined : { title: 'Use it', onPress: applyYield }
      }
    />
  );
}
