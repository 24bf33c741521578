/** Returns hostname followed by each domain above it: a.b.com, b.com, com. */
export function listParentDomains(hostname: string): string[] {
  const labels = hostname.split(".");
  return labels.map((_label, index) => labels.slice(index).join("."));
}
