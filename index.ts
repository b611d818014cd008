import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app-root';
import { createDeviceServices } from '@/services/device-services';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
