import { createProductionServices } from './src/adapters/createProductionServices';
import { registerApp } from './src/registerApp';

registerApp(createProductionServices);
