import type { StartController } from '../types';
import { startConfigController } from './configController';
import { startRelockController } from './relockController';
import { startScreenProtectionController } from './screenProtectionController';

export const startLockerController: StartController = (store, context) => {
  const stopFunctions = [
    startConfigController(store, context),
    startRelockController(store, context),
    startScreenProtectionController(store, context),
  ];
  return async () => {
    await Promise.all(stopFunctions.map(stopController => stopController()));
  };
};
