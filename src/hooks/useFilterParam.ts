import { useLocalSearchParams, useRouter } from 'expo-router';

/** A filter kept in the route's parameters, so that a link can select it. */
export function useFilterParam<Value extends string>(
  name: string,
  values: readonly Value[],
): [Value | undefined, (value: Value | undefined) => void] {
  const router = useRouter();
  const param = useLocalSearchParams()[name];
  return [values.find((value) => value === param), (value) => router.setParams({ [name]: value })];
}
