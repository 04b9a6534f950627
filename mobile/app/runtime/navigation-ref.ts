import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** Navigates from outside a screen, such as after a tap on a push. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
