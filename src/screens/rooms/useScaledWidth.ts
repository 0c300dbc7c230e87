import { useWindowDimensions } from 'react-native';

/** Scales the width of a cell with the phone's text size. Equal cells make a scroll offset computable. */
export function useScaledWidth(width: number): number {
  return Math.round(width * Math.max(1, useWindowDimensions().fontScale));
}
