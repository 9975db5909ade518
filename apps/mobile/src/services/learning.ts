export type LearningServices = object;
