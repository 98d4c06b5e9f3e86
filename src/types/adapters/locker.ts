export type LockerAdapters = object;
