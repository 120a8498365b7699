import { defineConfig } from 'vitest/config';

// A zone with daylight saving time, so that the tests of local times mean something.
export default defineConfig({ test: { env: { TZ: 'Europe/Berlin' } } });
