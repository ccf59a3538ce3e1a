import ImportGpxScreen from './ImportGpxScreen.js';

export const GPX_SCREENS = [{ name: 'ImportGpx', component: ImportGpxScreen }];
