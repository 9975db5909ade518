export type FeedServices = object;
