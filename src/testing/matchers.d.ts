declare namespace jest {
  interface Matchers<R> {
    /** From expo-router's testing library, which ships no type for it. */
    toHavePathname(pathname: string): R;
  }
}
