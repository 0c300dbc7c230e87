import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createNativePlatform } from './src/platform/native';

const App = createApp(createNativePlatform());

AppRegistry.registerComponent(appName, () => App);
