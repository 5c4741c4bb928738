import type { TextInputProps } from 'react-native';

/** A key then replaces the figure that the box holds. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
