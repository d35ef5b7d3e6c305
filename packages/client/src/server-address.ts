const CONNECT_LINK = 'garsonpos://connect?server=';

// React Native's URL class does not validate, so the address is matched by hand.
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/i;
const LOCAL_HOST = /^([\d.]+|\[.*\]|[^.]+|.*\.local)$/;

/** The origin of a typed address. With no scheme given, a host on the local network gets http and any other https. */
export function parseServerAddress(typed: string): string | undefined {
  const [, scheme, host, port] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host || Number(port) > 65_535) return undefined;
  return `${scheme ?? (LOCAL_HOST.test(host) ? 'http' : 'https')}://${host}${port ? `:${port}` : ''}`;
}

/** The link that points the native app at a server. */
export function connectLink(serverUrl: string): string {
  return CONNECT_LINK + encodeURIComponent(serverUrl);
}

export function parseConnectLink(link: string): string | undefined {
  if (!link.startsWith(CONNECT_LINK)) return undefined;
  const [address = ''] = link.slice(CONNECT_LINK.length).split('&');
  try {
    return parseServerAddress(decodeURIComponent(address));
  } catch {
    return undefined;
  }
}

/** Whether an address leads each device to itself, and so no phone to the server. */
export function isLoopback(url: string): boolean {
  const [, , host = ''] = ADDRESS.exec(url.toLowerCase()) ?? [];
  return /^(localhost|.*\.localhost|127(\.\d+){3}|\[::1\])$/.test(host);
}
