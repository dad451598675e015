import type { TextInputChangeEvent } from 'react-native';

/** Where an edit has left the caret. React Native sends this, but its types leave it out. */
export function caretOf({ nativeEvent }: TextInputChangeEvent): number {
  return (nativeEvent as { selection?: { end: number } }).selection?.end ?? Infinity;
}
