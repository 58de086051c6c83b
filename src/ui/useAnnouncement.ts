import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (message && navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
