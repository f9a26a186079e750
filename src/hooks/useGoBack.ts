import { useNavigation, useRouter } from 'expo-router';

/** Goes back, or to the Bench when a link opened this screen with nothing behind it. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A second tap while this screen slides away would close the screen behind it too.
    if (!navigation.isFocused()) return;
    // Unlike router.back, which is queued, this takes effect before a second tap is handled.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
