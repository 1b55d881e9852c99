/** Aborts a long transfer only when nothing has moved for a while. */
export function stallGuard(patienceMs: number) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, patienceMs);
  return {
    signal: controller.signal,
    abort,
    moved() {
      clearTimeout(timer);
      timer = setTimeout(abort, patienceMs);
    },
    release: () => clearTimeout(timer),
  };
}
