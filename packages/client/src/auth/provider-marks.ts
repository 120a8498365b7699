import appleLogo from '@iconify-icons/logos/apple';
import googleLogo from '@iconify-icons/logos/google-icon';

/** The trade marks that Google and Apple require on their buttons, as SVG for a dark background. */
export function formatProviderMarkSvg(provider: 'google' | 'apple'): string {
  const { width, height, body } = provider === 'google' ? googleLogo : appleLogo;
  const viewBox = [0, 0, width, height].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="white">${body}</svg>`;
}
