import { StyleSheet } from 'react-native';

import {
  controlSizes,
  cornerRadii,
  palette,
  spacingScale,
} from '@/styles/tokens';

const ROW_THUMBNAIL_WIDTH = 112;

/** Half the gap between two items: each has this padding. */
const ITEM_MARGIN = spacingScale.md / 2;

/** With it, the outer items align with the page's gutter. */
export const LIST_PADDING = spacingScale.gutter - ITEM_MARGIN;

const card = {
  flexGrow: 1,
  borderRadius: cornerRadii.card,
  backgroundColor: palette.cardSurface,
  overflow: 'hidden',
} as const;

const menu = {
  width: controlSizes.touchTarget,
  height: controlSizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** The geometry of an item in each layout, which the skeleton shares. */
export const itemStylesByLayout = {
  grid: StyleSheet.create({
    cell: { flexGrow: 1, padding: ITEM_MARGIN },
    card,
    content: { flexGrow: 1 },
    artwork: { width: '100%', aspectRatio: 16 / 10 },
    text: {
      gap: spacingScale.xs / 2,
      paddingVertical: spacingScale.sm,
      paddingLeft: spacingScale.md,
      paddingRight: spacingScale.xl,
    },
    menu: {
      ...menu,
      position: 'absolute',
      right: 0,
      bottom: spacingScale.xs,
      alignItems: 'flex-end',
    },
  }),
  list: StyleSheet.create({
    cell: { paddingHorizontal: ITEM_MARGIN, paddingVertical: spacingScale.xs },
    card: { ...card, flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacingScale.md,
      paddingVertical: spacingScale.sm,
      paddingLeft: spacingScale.sm,
    },
    artwork: {
      width: ROW_THUMBNAIL_WIDTH,
      aspectRatio: 16 / 10,
      borderRadius: cornerRadii.thumbnail,
      overflow: 'hidden',
    },
    text: { flex: 1, gap: spacingScale.xs / 2 },
    menu,
  }),
};
