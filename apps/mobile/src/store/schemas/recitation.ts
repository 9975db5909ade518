import { z } from 'zod';
import { reciterSchema } from '../../domain/recitation';
import { defineValue } from '../definitions';

/** The server's last list, which downloads need offline. */
export const recitersValue = defineValue({
  name: 'reciters',
  schema: z.array(reciterSchema),
  defaultValue: [],
  isBackedUp: false,
});

export const recitationSettingsValue = defineValue({
  name: 'recitationSettings',
  schema: z.object({
    /** Null selects the first available reciter. */
    reciterId: z.string().nullable(),
    playbackRate: z.number().min(0.5).max(2),
  }),
  defaultValue: { reciterId: null, playbackRate: 1 },
});
