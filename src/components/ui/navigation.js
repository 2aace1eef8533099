import { router } from 'expo-router';

/** A screen opened by a deep link has no previous screen. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome() {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
