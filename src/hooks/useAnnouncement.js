import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `message` on iOS, where VoiceOver has no live regions. Null is silent. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
