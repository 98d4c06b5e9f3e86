import type { StartController } from '../types';

export const startDownloadController: StartController = () => () => {};
