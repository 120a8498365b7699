import { bundleApi } from './bundle-api';

await bundleApi(['src/main.ts', 'src/migrate.ts'], 'dist');
