import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/app/App';
import { createNativeServices } from '../../src/native/createNativeServices';
import { connectDevFirebase } from '../connectDevFirebase';

const services = createNativeServices(persistence =>
  connectDevFirebase({ portOffset: 0, persistence }),
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
