import {buildPrayers} from './content/prayers/buildPrayers';
import {buildPsalms} from './content/psalms/buildPsalms';
import {loadScripture} from './content/scripture/loadScripture';
import {buildSearchData} from './content/search/buildSearchData';

const scripture = loadScripture();
buildPsalms(scripture);
buildSearchData(scripture);
buildPrayers(scripture);
