import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { startServices } from './src/services/startServices';

startServices();
AppRegistry.registerComponent(name, () => App);
