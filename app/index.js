import { phoneLibraries } from './src/device/phoneLibraries.js';
import { registerApp } from './src/registerApp.js';

registerApp(phoneLibraries);
