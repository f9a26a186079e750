import { useState } from 'react';

/**
 * Keeps showing a record that its own screen is deleting, so that the screen does not turn into
 * "not found" while it slides away. Call `retainRecord` just before the delete command.
 */
export function useRetainedRecord<Value>(value: Value | undefined): {
  record: Value | undefined;
  retainRecord: () => void;
} {
  const [retainedValue, setRetainedValue] = useState<Value>();
  return { record: value ?? retainedValue, retainRecord: () => setRetainedValue(value) };
}
