import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createProductionServices } from './src/app/createProductionServices';

const services = createProductionServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
