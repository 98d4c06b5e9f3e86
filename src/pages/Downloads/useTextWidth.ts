import { useWindowDimensions } from 'react-native';

/** Returns the window's width in pt, reduced by the font scale: a measure of how much text fits a row. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
