import type { Schemas } from '@islamic-all-one/api-client';

export type Author = Schemas['FeedAuthor'];
export type Post = Schemas['FeedPost'];
export type PostMedia = Schemas['FeedMedia'];
export type Comment = Schemas['FeedComment'];
export type Content = Post | Comment;
export type ReportReason = Schemas['FeedReportSubmission']['reason'];
export type FeedFilter = 'all' | 'videos';

export function isComment(content: Content): content is Comment {
  return 'postId' in content;
}
