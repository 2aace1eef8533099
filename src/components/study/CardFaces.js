import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { StoredImage } from '../cards/StoredImage';
import { Banner, Column, Text } from '../ui';

function getTextVariant(text) {
  if (text.length <= 60) return 'cardLarge';
  return text.length <= 160 ? 'cardMedium' : 'cardSmall';
}

/** `text` is null if the card is unreadable. */
function MainText({ text }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) {
    return (
      <Banner
        tone="warning"
        title="Unreadable card"
        message="Its text is damaged. Tap the pencil to fix it."
      />
    );
  }
  const variant = getTextVariant(text);
  return (
    <Text variant={variant} isCentered={variant !== 'cardSmall'}>
      {text}
    </Text>
  );
}

export function CardFront({ card, onPress }) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
      <Pressable accessible={false} onPress={onPress} style={styles.face}>
        <MainText text={card.front} />
      </Pressable>
    </ScrollView>
  );
}

/** A long question is shortened until it is tapped, so that the answer starts on screen. */
function Question({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable accessible={false} onPress={() => setIsExpanded(!isExpanded)}>
      <Text color="accentText" isCentered numberOfLines={isExpanded ? undefined : 3}>
        {text}
      </Text>
    </Pressable>
  );
}

export function CardBack({ card }) {
  return (
    <ScrollView contentContainerStyle={styles.face} alwaysBounceVertical={false} tabIndex={0}>
      <Question text={card.front} />
      <View style={styles.divider} />
      <MainText text={card.back} />
      {card.imageId && <StoredImage id={card.imageId} />}
      {Boolean(card.notes) && (
        <Column gap="xs" style={styles.notes}>
          <Text variant="label" color="accentText">
            Notes
          </Text>
          <Text>{card.notes}</Text>
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  // The bottom padding mirrors the toolbar, which centres the text on the card.
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: sizes.touchTarget,
  },
  divider: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: 2,
    backgroundColor: colors.accentBorder,
  },
  notes: {
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.pill,
  },
});
