import { useRouter } from 'expo-router';

/** Goes back, or to the Bench when a link opened this screen with nothing behind it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
