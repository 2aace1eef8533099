import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

export function useIsCompact() {
  return useWindowDimensions().height < sizes.compactHeight;
}
