export { BlockedUsersScreen as default } from '../../features/feed';
