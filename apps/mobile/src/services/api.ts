export type ApiServices = object;
