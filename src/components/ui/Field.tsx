import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { useInputStyles } from './Input';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name="alert-circle" size={15} color="error" />
      <Text role="alert" variant="label" color="error">
        {message}
      </Text>
    </Row>
  );
}

interface FieldProps {
  /** The visible label. The control inside carries its own accessible name. */
  title: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

export function Field({ title, error, hint, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {title}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** A value that can no longer be changed. */
export function LockedField({ title, value }: { title: string; value: string }): ReactElement {
  return (
    <Field title={title}>
      <Row
        accessible
        role="group"
        aria-label={`${title}: ${value}, locked`}
        justify="space-between"
        style={useInputStyles().frame}
      >
        <Text variant="input">{value}</Text>
        <Icon name="lock-closed" size={14} color="muted" />
      </Row>
    </Field>
  );
}
