import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters';
import { createApp } from '@/index';

registerRootComponent(createApp(createNativeAdapters()).App);
