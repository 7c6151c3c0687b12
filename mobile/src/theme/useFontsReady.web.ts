/** The page declares and preloads its own fonts (public/index.html), so nothing waits for them. */
export function useFontsReady(): boolean {
  return true;
}
