import type { ReactElement } from 'react';

import { useAutoSavedSetting } from '@/components/form/useAutoSavedSetting';
import { ListCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Input } from '@/components/ui/Input';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { updateSettings } from '@/domain/commands/settings';
import { LIMITS } from '@/domain/limits';
import { useRunCommand } from '@/hooks/useRunCommand';
import { useLedger } from '@/state/LedgerStoreContext';
import { createTextSchema } from '@/text/fieldSchemas';
import { spacing } from '@/theme/tokens';

// A number field strips the symbol from what is typed, so it must not look like part of a number.
const currencySymbolSchema = createTextSchema(
  LIMITS.currencySymbolLength,
  'Enter a symbol, like $ or kr',
).refine((symbol) => !/\d|^[-.,]/.test(symbol), 'Use a sign or letters, like $ or kr');

export function CurrencySection(): ReactElement {
  const runCommand = useRunCommand();
  const decimalCount = useLedger((ledger) => ledger.settings.currencyFractionDigits);
  const { error, inputProps } = useAutoSavedSetting(
    'currencySymbol',
    'Currency symbol',
    currencySymbolSchema,
  );
  return (
    <Section title="Money">
      <ListCard>
        <Column style={{ paddingVertical: spacing.lg }}>
          <Field title="Currency symbol" error={error} hint="Changing it converts nothing.">
            <Input
              label="Currency symbol"
              autoCorrect={false}
              autoCapitalize="none"
              {...inputProps}
            />
          </Field>
        </Column>
        <SwitchRow
          title="Round to whole amounts"
          subtitle="For currencies without cents, like yen"
          value={decimalCount === 0}
          onChange={(isWhole) =>
            runCommand(updateSettings, { currencyFractionDigits: isWhole ? 0 : 2 })
          }
        />
      </ListCard>
    </Section>
  );
}
