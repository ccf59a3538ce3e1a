import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './src/App.js';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters.js';
import { readConfig } from './src/adapters/readConfig.js';

preventAutoHideAsync();
const adapters = createPhoneAdapters(readConfig());

registerRootComponent(function Wayside() {
  return <App adapters={adapters} />;
});
