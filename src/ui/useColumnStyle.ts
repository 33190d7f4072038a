import { useWindowDimensions, type FlexStyle } from 'react-native';

/**
 * Returns the style of a column in a wrapping row. minWidth grows with the system text size, so
 * large text moves the other columns to the next line instead of breaking words.
 */
export function useColumnStyle(minWidth: number): FlexStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
}
