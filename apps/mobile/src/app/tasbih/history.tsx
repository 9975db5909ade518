export { TasbihHistoryScreen as default } from '../../features/tasbih';
