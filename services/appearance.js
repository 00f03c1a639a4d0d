import {Appearance} from 'react-native';

/** Makes the system's dialogs and keyboard follow the app's theme. */
export default {setColorScheme: scheme => Appearance.setColorScheme(scheme)};
