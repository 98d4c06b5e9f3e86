import type { StartController } from '../types';

export const startPlaybackController: StartController = () => () => {};
