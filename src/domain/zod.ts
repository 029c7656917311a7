import * as z from 'zod';

// zod compiles object parsers with `new Function` by default, which is slow on Hermes.
z.config({ jitless: true });

export { z };
