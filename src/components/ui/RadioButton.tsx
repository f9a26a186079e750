import type { ReactElement } from 'react';

import { playHaptic } from '@/hooks/haptics';

import { Touchable, type TouchableProps } from './Touchable';

interface RadioButtonProps extends Pick<TouchableProps, 'label' | 'style' | 'children'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** The behaviour of one option in a radio group. Its children draw it. */
export function RadioButton({ isSelected, onSelect, ...props }: RadioButtonProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      {...props}
    />
  );
}
