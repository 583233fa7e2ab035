/** Returns `url` without a trailing slash, and throws unless it is an HTTPS origin. */
export function parseHttpsOrigin(url: string): string {
  const origin = /^(https:\/\/[^\s/?#]+)\/?$/i.exec(url)?.[1];
  if (!origin) {
    throw new Error(`Expected an HTTPS origin such as https://api.example.com, got "${url}".`);
  }
  return origin;
}
