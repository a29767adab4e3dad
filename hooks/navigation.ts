import { router } from "expo-router";

export const goHome = () => router.dismissTo("/");

export const goBack = () => (router.canGoBack() ? router.back() : goHome());
