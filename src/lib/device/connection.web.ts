// NetInfo's browser build misses these events wherever `navigator.connection` exists.
export function watchConnection(listener: (online: boolean) => void) {
  const tell = () => listener(navigator.onLine);
  const stop = new AbortController();
  for (const event of ["online", "offline"]) addEventListener(event, tell, { signal: stop.signal });
  tell();
  return () => stop.abort();
}
