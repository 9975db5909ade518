export type MosqueServices = object;
