// Expo Router expects this runtime before anything else.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from '@/createApp';
import { createPhoneServices } from '@/services/phone/createPhoneServices';

// The app hides the splash screen once the library is loaded.
void preventAutoHideAsync();

registerRootComponent(createApp(createPhoneServices()));
