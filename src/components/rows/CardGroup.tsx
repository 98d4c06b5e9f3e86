import React from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadii, palette } from '@/styles/tokens';

interface CardGroupProps {
  /** Use on a sheet, whose own colour is the card's. */
  isElevated?: boolean;
  children: React.ReactNode;
}

/** A card with a divider between its rows. */
const CardGroup: React.FC<CardGroupProps> = ({ isElevated, children }) => (
  <View style={[styles.card, isElevated && styles.elevated]}>
    {React.Children.map(React.Children.toArray(children), (row, index) => (
      <View style={index > 0 && styles.dividedRow}>{row}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  card: {
    borderRadius: cornerRadii.card,
    backgroundColor: palette.cardSurface,
    overflow: 'hidden',
  },
  elevated: { backgroundColor: palette.elevatedSurface },
  dividedRow: { borderTopWidth: 1, borderTopColor: palette.divider },
});

export default CardGroup;
