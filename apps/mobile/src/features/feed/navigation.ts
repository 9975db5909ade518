import { router } from 'expo-router';

export function openPost(postId: string): void {
  router.navigate(`/posts/${postId}`);
}

export function openPostEditor(postId: string): void {
  router.navigate(`/posts/${postId}/edit`);
}

export function openComposer(): void {
  router.navigate('/posts/new');
}

export function openReport(targetId: string): void {
  router.navigate({ pathname: '/community/report', params: { targetId } });
}
