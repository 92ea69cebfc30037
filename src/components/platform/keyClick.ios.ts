import { trigger } from 'react-native-haptic-feedback';

export const playKeyClick = (): void => trigger('impactLight');
