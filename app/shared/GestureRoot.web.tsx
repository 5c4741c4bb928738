// In a browser the library's root is a plain view, and it would add 220 KB to the bundle.
export { View as GestureRoot } from 'react-native';
