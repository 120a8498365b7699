// zod tries `new Function` when an object schema is defined, which violates the Content Security
// Policy. This module must therefore be imported before any schema.
import { config } from 'zod';

config({ jitless: true });
