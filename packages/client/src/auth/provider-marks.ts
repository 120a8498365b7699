export interface MarkPath {
  /** SVG path data in a 24 × 24 view box. */
  path: string;
  color: string;
}

/** The trade marks that Google and Apple require on their sign-in buttons. */
export const PROVIDER_MARKS: Record<'google' | 'apple', MarkPath[]> = {
  google: [
    {
      color: '#4285F4',
      path: 'M12 10h10.35c.7 3.8-.25 7.75-3.05 10.35l-3.6-2.8a5.1 5.1 0 0 0 2.2-3.3H12z',
    },
    {
      color: '#34A853',
      path: 'M19.3 20.35A11 11 0 0 1 2.2 16.95l3.65-2.85a6.5 6.5 0 0 0 9.85 3.45z',
    },
    { color: '#FBBC05', path: 'M2.2 16.95a11 11 0 0 1 0-9.9L5.85 9.9a6.5 6.5 0 0 0 0 4.2z' },
    { color: '#EA4335', path: 'M2.2 7.05a11 11 0 0 1 17.15-3.2L16.2 7A6.5 6.5 0 0 0 5.85 9.9z' },
  ],
  apple: [
    {
      color: 'currentColor',
      path:
        'M12.2 7.4c1 0 2.4-1.2 4.2-1.1 1.7.1 3 .8 3.9 2.2-3.3 2-3 6.8.6 8.5-.9 2.3-2.8 5.9-4.9 5.9' +
        '-1.5 0-2-.9-3.7-.9s-2.3.9-3.7.9C5.9 22.9 3 17.6 3 13.3c0-4.5 2.8-6.9 5.4-6.9 1.6 0 2.9 1 3.8 1z' +
        'M12 6.1C11.7 3.6 13.9 1.2 16.4 1c.3 2.6-1.9 5.2-4.4 5.1z',
    },
  ],
};
