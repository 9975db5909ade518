export { MosquesScreen as default } from '../features/mosque';
