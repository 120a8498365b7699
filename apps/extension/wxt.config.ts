import { createRequire } from 'node:module';
import { defineConfig } from 'wxt';

/** Chromium derives EXTENSION_ID, and so the sign-in redirect address, from this public key. */
const MANIFEST_KEY =
  'MIIBIjANBgkqhkiG9w0BAQEFAAOCAQ8AMIIBCgKCAQEAqQtHLdeyDVDiEugPorN0WzWwZIYrD9+aHvfwwV6jghljKg2tcwaIY6dgt6uueXwYh6FGoTL+JEsRJ+QpS4LulJdISTVvXXlu4qg3O+1J5mYQ2M5uYSDos8ncSuyUZ5NdVkfSzbCD9vw6t/8E+DsF79WJ7hC2Vt2w9RgvZzksy/2XQH45byt4Y6IpzNMg/ptuuwi8ufbsb1bNRTjeCdjkl3fb1RhnUdA3iduXWzWJKb/0wX/FYR0uzrVeJFyY3DIJA78iiC4eAjGVLjdr7w86cFUOk+o447qGgYCPUfVeWC3XnMnzY92jeGthjVq38xQ/b55ssIvTQeQtpQkTKHAsSwIDAQAB';
const FONT_NAMES = ['schibsted-grotesk', 'ibm-plex-mono'];

export default defineConfig({
  srcDir: 'src',
  outDir: 'dist',
  imports: false,
  zip: { name: 'ebbkey' },
  manifest: {
    name: 'Ebbkey',
    description: 'Share passwords and messages as end-to-end encrypted links that expire.',
    key: MANIFEST_KEY,
    // The first version in which `setAccessLevel` applies to `storage.local`.
    minimum_chrome_version: '140',
    permissions: ['activeTab', 'contextMenus', 'identity', 'scripting', 'storage'],
    content_security_policy: {
      // The user chooses the instance, so connections cannot be limited to one host.
      extension_pages: "default-src 'self'; connect-src http: https: ws: wss:",
    },
  },
  vite: () => ({
    envPrefix: 'EBBKEY_INSTANCE_URL',
    // lucide-react's "use client" directives matter only to server rendering.
    build: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
  }),
  hooks: {
    'build:publicAssets': (_wxt, files) => {
      const require = createRequire(import.meta.url);
      for (const fontName of FONT_NAMES) {
        files.push({
          absoluteSrc: require.resolve(`@fontsource/${fontName}/LICENSE`),
          relativeDest: `licenses/${fontName}.txt`,
        });
      }
    },
  },
});
