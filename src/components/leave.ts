import { router, useNavigation, type Href } from "expo-router";

/**
 * Leaves this screen, for `fallback` if a link opened it with nothing behind it. Once another
 * screen is in front it does nothing, so a slow save never closes the wrong one.
 */
export function useLeave(fallback: Href) {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallback);
  };
}
