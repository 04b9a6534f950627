import { IBMPlexSansThai_400Regular } from '@expo-google-fonts/ibm-plex-sans-thai/400Regular';
import { IBMPlexSansThai_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-thai/600SemiBold';

/** Asset modules, keyed by the names in `fontFamilies`. */
export const fontAssets = { IBMPlexSansThai_400Regular, IBMPlexSansThai_600SemiBold };
