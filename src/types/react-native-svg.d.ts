import 'react-native-svg';

// Phosphor's icon sources, which are imported directly, pass `className`.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
