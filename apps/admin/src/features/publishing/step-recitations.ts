import { stepRecitationsSchema } from '@islamic-all-one/content';
import recitations from '@islamic-all-one/content/data/learning/recitations.json';

export const STEP_RECITATIONS = stepRecitationsSchema.parse(recitations);
