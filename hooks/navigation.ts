import { router } from "expo-router";

/** From another tab there is nothing to dismiss. */
export const goHome = () => (router.canDismiss() ? router.dismissTo("/") : router.replace("/"));

export const goBack = () => (router.canGoBack() ? router.back() : goHome());
