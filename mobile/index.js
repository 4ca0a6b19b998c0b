import './src/services/randomValues';
import { registerRootComponent } from 'expo';
import App from './src/App';

registerRootComponent(App);
