import { createGazetteer } from './geocoder/gazetteer.js';
import { createMail } from './mail.js';
import { createLocalPush } from './push.js';

export const createGateways = (settings) => ({
  geocoder: createGazetteer(),
  mail: createMail(settings),
  push: createLocalPush(),
});
