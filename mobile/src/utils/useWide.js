import { useWindowDimensions } from 'react-native';
import theme from './theme';

/** Whether there is room for a side bar, and for a list beside its detail. */
export const useWide = () => useWindowDimensions().width >= theme.width.wideFrom;
