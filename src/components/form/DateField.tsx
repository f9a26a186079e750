import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface DateFieldProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date | null;
  maximumDate?: Date;
  error?: string;
  onChange: (value: Date) => void;
  /** Buttons beside the date. */
  children?: ReactNode;
}

const LAYOUT_STYLE = { flexGrow: 1, flexShrink: 1, gap: spacing.sm, paddingVertical: spacing.sm };

/** Shows a date, and opens the system's picker when tapped. */
export function DateField({
  label,
  mode,
  value,
  maximumDate,
  error,
  onChange,
  children,
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const { formatDate, formatWeekdayDateTime } = useFormatter();
  /** What the picker shows while `value` is null; undefined while it is closed. */
  const [openedAt, setOpenedAt] = useState<Date>();

  const formatValue = mode === 'date' ? formatDate : formatWeekdayDateTime;
  const text = value === null ? 'Not set' : formatValue(value);
  return (
    <Field title={label} error={error}>
      <Row wrap>
        <Touchable
          label={label}
          accessibilityValue={{ text }}
          aria-expanded={openedAt !== undefined}
          onPress={() => {
            Keyboard.dismiss();
            setOpenedAt(openedAt ? undefined : new Date());
          }}
          style={[inputStyles.frame, LAYOUT_STYLE, openedAt && inputStyles.focusedFrame]}
        >
          <Icon name="calendar-outline" size={18} color="muted" />
          <Text variant="input" color={value === null ? 'muted' : 'text'}>
            {text}
          </Text>
        </Touchable>
        {children}
      </Row>
      {openedAt && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value ?? openedAt}
          maximumDate={maximumDate}
          colorScheme={scheme}
          accentColor={colors.gold}
          onChange={onChange}
          onClose={() => setOpenedAt(undefined)}
        />
      )}
    </Field>
  );
}
