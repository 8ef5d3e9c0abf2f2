import { parseConfig, serverConfigSchema } from './config';
import { runServerProcess } from './runServerProcess';
import { createProductionStores, storeConfigShape } from './stores/productionStores';

void runServerProcess(() => {
  const config = parseConfig(serverConfigSchema.extend(storeConfigShape), process.env);
  return { config, stores: createProductionStores(config) };
});
