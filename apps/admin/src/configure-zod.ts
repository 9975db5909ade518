import { z } from 'zod';

// The content security policy refuses eval. This must run before any schema is constructed.
z.config({ jitless: true });
