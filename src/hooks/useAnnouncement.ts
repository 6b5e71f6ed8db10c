import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announce(message: string): void {
  // At the usual priority, a sheet that closes would cut VoiceOver short.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Announces a message to the screen reader when it appears. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

/** Announces a value to the screen reader each time that it changes. */
export function useAnnouncedChange(value: string): void {
  const last = useRef(value);
  useEffect(() => {
    if (value !== last.current) announce(value);
    last.current = value;
  }, [value]);
}
