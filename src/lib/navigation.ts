import { router } from "expo-router";

/** Goes to Projects when there is no history, as after following a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
