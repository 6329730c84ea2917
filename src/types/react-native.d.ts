import 'react-native';

declare module 'react-native' {
  // FlatList has this prop, but its published type declarations lack it.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Merged declarations need the same type parameter.
  interface FlatListProps<ItemT> {
    /** Keeps the item renderer's identity, so that unchanged rows don't render again. */
    strictMode?: boolean;
  }
}
