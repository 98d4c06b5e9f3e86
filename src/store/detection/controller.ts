import type { StartController } from '../types';

export const startDetectionController: StartController = () => () => {};
