import { createNativeServices } from './src/services/createNativeServices';
import { registerApp } from './src/registerApp';

registerApp(
  createNativeServices({ serverUrl: process.env.PORTSIDE_SERVER_URL }),
);
