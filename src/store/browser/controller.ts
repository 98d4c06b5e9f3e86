import type { StartController } from '../types';

export const startBrowserController: StartController = () => () => {};
