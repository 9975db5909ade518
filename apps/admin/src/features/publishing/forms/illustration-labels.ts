import { illustrationIdSchema } from '@islamic-all-one/content';

export const ILLUSTRATION_LABELS = Object.fromEntries(
  illustrationIdSchema.options.map((id) => [
    id,
    id.charAt(0).toUpperCase() + id.slice(1).replaceAll('-', ' '),
  ]),
);
