import { useWindowDimensions } from 'react-native';

const MIN_ROW_WINDOW_WIDTH = 240;

/** Whether the text size leaves too little width for text to share a row with another element. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WINDOW_WIDTH;
}
