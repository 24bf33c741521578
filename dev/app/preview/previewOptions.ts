/** The query parameters that set the state of the simulated phone. */
type PreviewOption = "camera" | "photos" | "secureStorage" | "fontScale" | "share" | "storeAccount";

export function getPreviewOption(name: PreviewOption): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

export function removePreviewOption(name: PreviewOption): void {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  window.history.replaceState(null, "", url);
}
