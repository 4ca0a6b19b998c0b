// Reads a newly arrived message out to a screen reader, which cannot watch a recycled list.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

const ArrivalNotice = ({ message, readerId, isLoaded }) => {
  const sequence = message?.sequence ?? 0;
  const [openedAt, setOpenedAt] = useState(null);
  if (isLoaded && openedAt === null) setOpenedAt(sequence);
  const isNew = openedAt !== null && sequence > openedAt && message.senderId !== readerId;
  const words = isNew ? `${message.senderName} wrote: ${message.body}` : '';

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  return (
    Platform.OS === 'web' && (
      <Text aria-live="polite" style={styles.unseen}>
        {words}
      </Text>
    )
  );
};

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

export default ArrivalNotice;
