import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

const VARIANTS = ['amount', 'amountMedium', 'amountSmall'] as const;
/** Each further step of this many characters takes the next smaller variant. */
const LENGTH_STEP = 4;
const FULL_SIZE_LENGTH = 9;

interface AmountProps extends Omit<TextProps, 'variant' | 'children'> {
  value: string;
  size?: 'large' | 'medium';
}

/** A headline figure. A long one is set smaller, so that every digit shows on one line. */
export function Amount({ value, size = 'large', ...props }: AmountProps): ReactElement {
  const stepCount = Math.max(0, Math.ceil((value.length - FULL_SIZE_LENGTH) / LENGTH_STEP));
  const variant = VARIANTS[stepCount + (size === 'large' ? 0 : 1)] ?? 'amountSmall';
  return (
    <Text variant={variant} {...props}>
      {value}
    </Text>
  );
}
