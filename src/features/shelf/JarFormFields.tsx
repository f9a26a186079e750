import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberField } from '@/components/form/NumberField';
import { RadioField } from '@/components/form/RadioField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { LockedField } from '@/components/ui/Field';
import { isJarUsed } from '@/domain/jarUsage';
import { MATERIALS, UNITS, type Jar, type Material } from '@/domain/schema';
import { isMetal } from '@/domain/stock';
import { useLedger } from '@/state/LedgerStoreContext';
import { MATERIAL_LABELS } from '@/text/labels';
import { createOptions } from '@/text/phrases';

import { clearPackFields, getDefaultYield, type JarForm } from './jarForm';
import { MeasuredYieldNotice } from './MeasuredYieldNotice';
import { PackCalculator } from './PackCalculator';

const MATERIAL_OPTIONS = createOptions(MATERIALS, MATERIAL_LABELS);
const UNIT_OPTIONS = createOptions(UNITS, { g: 'g', ml: 'ml' });

interface JarFormFieldsProps {
  form: JarForm;
  /** Left out for a new jar. */
  jar?: Jar;
}

export function JarFormFields({ form, jar }: JarFormFieldsProps): ReactElement {
  const { control } = form;
  const [material, unit] = useWatch({ control, name: ['material', 'unit'] });
  const isLocked = useLedger((ledger) => jar !== undefined && isJarUsed(ledger.repairs, jar.id));

  function prefillYield(nextMaterial: Material): void {
    if (!jar && form.getValues('yieldCmPerUnit') === getDefaultYield(material)) {
      form.setValue('yieldCmPerUnit', getDefaultYield(nextMaterial));
      form.clearErrors('yieldCmPerUnit');
    }
  }

  return (
    <Card gap="lg">
      <TextField control={control} name="label" label="Label" placeholder="e.g. Keshifun" />
      {isLocked ? (
        <EqualColumns gap="md" minimumWidth={120}>
          <LockedField title="Material" value={MATERIAL_LABELS[material]} />
          <LockedField title="Unit" value={unit} />
        </EqualColumns>
      ) : (
        <>
          <RadioField
            control={control}
            name="material"
            label="Material"
            options={MATERIAL_OPTIONS}
            onValueChange={prefillYield}
          />
          <EqualColumns gap="md" minimumWidth={120}>
            <RadioField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
            {!jar && <NumberField control={control} name="stock" label="Stock" suffix={unit} />}
          </EqualColumns>
        </>
      )}
      <EqualColumns gap="md">
        <NumberField
          isMoney
          control={control}
          name="pricePerUnit"
          label="Price per unit"
          suffix={`/${unit}`}
          onValueChange={() => clearPackFields(form)}
        />
        <NumberField
          control={control}
          name="yieldCmPerUnit"
          label="Yield"
          suffix={`cm/${unit}`}
          hint={!jar && isMetal(material) ? 'Often 600 to 900 cm/g' : undefined}
        />
      </EqualColumns>
      {jar && <MeasuredYieldNotice form={form} jar={jar} />}
      <PackCalculator form={form} unit={unit} />
      <EqualColumns gap="md">
        <NumberField
          control={control}
          name="lowThreshold"
          label="Low threshold"
          suffix={unit}
          placeholder="0"
        />
        <NumberField
          control={control}
          name="restockAmount"
          label="Restock amount"
          suffix={unit}
          placeholder="0"
        />
      </EqualColumns>
    </Card>
  );
}
