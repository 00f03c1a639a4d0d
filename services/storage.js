// The default export is the storage that iOS leaves out of backups.
export {default} from '@react-native-async-storage/async-storage';
