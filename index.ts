import { createProductionServices } from './src/adapters/createProductionServices';
import { registerWidgetTask } from './src/adapters/widgets/registerWidgetTask';
import { registerApp } from './src/registerApp';

registerApp(createProductionServices);
registerWidgetTask();
