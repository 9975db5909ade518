export { MosquesScreen } from './mosques-screen';
