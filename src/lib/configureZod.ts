import { z } from 'zod';

// Zod otherwise compiles schemas with `new Function`, which the Content-Security-Policy forbids.
// An entry point imports this module before any that defines a schema.
z.config({ jitless: true });
