import type { StartController } from '../types';

export const startLockerController: StartController = () => () => {};
