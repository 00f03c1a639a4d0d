import BootSplash from 'react-native-bootsplash';

export default {hide: () => BootSplash.hide({fade: true})};
