import { router, useFocusEffect } from 'expo-router';

function goHome(): void {
  router.dismissTo('/');
}

export default function UnknownLink(): null {
  useFocusEffect(goHome);
  return null;
}
