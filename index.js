import 'react-native-get-random-values';
import {startPhoneApp} from './src/native/startPhoneApp';

startPhoneApp();
