import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 12, field: 16, card: 20, pill: 26 };

export const MIN_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;

export const BUTTON_HEIGHT = 52;
