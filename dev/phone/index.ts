import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters';
import { createApp } from '@/index';

import { createMemoryAdAdapters } from '../adapters/memory/ads';

registerRootComponent(
  createApp({ ...createNativeAdapters(), ...createMemoryAdAdapters() }).App,
);
