export type WellbeingServices = object;
