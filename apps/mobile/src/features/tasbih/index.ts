export { TasbihHistoryScreen } from './tasbih-history-screen';
export { TasbihScreen } from './tasbih-screen';
