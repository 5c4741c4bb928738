import type { TextInputProps } from 'react-native';

/** In a browser `selectTextOnFocus` selects after a timer, and can swallow a quick first key. */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
};
