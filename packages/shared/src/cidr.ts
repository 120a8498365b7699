import ipaddr from 'ipaddr.js';

const IPV4_BIT_COUNT = 32;
const IPV6_BIT_COUNT = 128;

/**
 * Returns `entry`, an address or a CIDR range, in canonical CIDR notation, or `null` if invalid.
 * Shorthand, octal and hexadecimal IPv4 (`10.1`, `010.0.0.1`) are invalid: they are ambiguous.
 */
export function parseCidr(entry: string): string | null {
  const [, addressText = '', prefixText] = /^([^/%]+)(?:\/(\d{1,3}))?$/.exec(entry.trim()) ?? [];

  if (ipaddr.IPv4.isValidFourPartDecimal(addressText)) {
    const prefixLength = Number(prefixText ?? IPV4_BIT_COUNT);
    return prefixLength <= IPV4_BIT_COUNT ? `${addressText}/${prefixLength}` : null;
  }
  if (!ipaddr.IPv6.isValid(addressText)) return null;

  const address = ipaddr.IPv6.parse(addressText);
  const prefixLength = Number(prefixText ?? IPV6_BIT_COUNT);
  if (address.isIPv4MappedAddress()) {
    // Client addresses are unmapped before matching, so a mapped range would match nothing.
    const ipv4PrefixLength = prefixLength - (IPV6_BIT_COUNT - IPV4_BIT_COUNT);
    return parseCidr(`${address.toIPv4Address().toString()}/${ipv4PrefixLength}`);
  }
  return prefixLength <= IPV6_BIT_COUNT ? `${address.toRFC5952String()}/${prefixLength}` : null;
}

/** Splits typed text into entries at commas, semicolons and whitespace. */
export function splitIpList(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/ *\/ */g, '/')
    .split(/[\s,;]+/)
    .filter((entry) => entry !== '');
}

/** `ip` must be a valid address, and each of `cidrs` a result of {@link parseCidr}. */
export function isIpInRanges(ip: string, cidrs: readonly string[]): boolean {
  const address = ipaddr.process(ip);
  return cidrs.some((cidr) => {
    const range = ipaddr.parseCIDR(cidr);
    return address.kind() === range[0].kind() && address.match(range);
  });
}
