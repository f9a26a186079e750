import type { ReactElement } from 'react';

import { NumberInput } from '@/components/form/NumberField';
import { useAutoSavedSetting } from '@/components/form/useAutoSavedSetting';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Rates } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { createNumberSchema, getMoneyRules } from '@/text/fieldSchemas';

interface RateFieldProps {
  name: keyof Rates;
  label: string;
  period: 'h' | 'day';
}

function RateField({ name, label, period }: RateFieldProps): ReactElement {
  const formatter = useFormatter();
  const schema = createNumberSchema(getMoneyRules(formatter, period), formatter);
  const { error, inputProps } = useAutoSavedSetting(name, label, schema);
  return (
    <Field title={label} error={error}>
      <NumberInput isMoney label={label} suffix={`/${period}`} placeholder="0" {...inputProps} />
    </Field>
  );
}

export function RatesSection(): ReactElement {
  return (
    <Section title="Rates">
      <Card>
        <EqualColumns gap="md">
          <RateField name="hourlyWage" label="Hourly wage" period="h" />
          <RateField name="dailyCuringCost" label="Daily curing cost" period="day" />
        </EqualColumns>
        <Text variant="secondary" color="muted">
          Curing is charged per piece. Both rates apply to every piece, past ones too.
        </Text>
      </Card>
    </Section>
  );
}
